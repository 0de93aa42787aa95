CREATE TABLE IF NOT EXISTS sessions (
  id         VARBINARY(64) NOT NULL PRIMARY KEY,
  member_id  VARBINARY(255) NOT NULL,
  card_hash  BINARY(32) NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  KEY sessions_member_id (member_id),
  KEY sessions_card_hash (card_hash),
  KEY sessions_expires_at (expires_at)
) ENGINE = InnoDB;

CREATE TABLE IF NOT EXISTS login_attempts (
  id           BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  card_hash    BINARY(32) NOT NULL,
  address_hash BINARY(32) NOT NULL,
  attempted_at DATETIME(6) NOT NULL,
  KEY login_attempts_card (card_hash, attempted_at),
  KEY login_attempts_address (address_hash, attempted_at)
) ENGINE = InnoDB;

CREATE TABLE IF NOT EXISTS operator_alerts (
  alert_key VARBINARY(255) NOT NULL PRIMARY KEY,
  raised_at DATETIME(6) NOT NULL
) ENGINE = InnoDB;
