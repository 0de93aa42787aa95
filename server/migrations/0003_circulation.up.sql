-- Writes that the ILS may still be processing.
CREATE TABLE IF NOT EXISTS pending_writes (
  member_id  VARBINARY(255) NOT NULL,
  key_hash   BINARY(32) NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  PRIMARY KEY (member_id, key_hash)
) ENGINE = InnoDB;

-- A row has a title_id until the server has seen its reservation, and then only a reservation_id.
CREATE TABLE IF NOT EXISTS reservation_fees (
  member_id         VARBINARY(255) NOT NULL,
  reservation_id    VARBINARY(255) NOT NULL,
  title_id          VARBINARY(255) NOT NULL,
  copy_key          VARBINARY(255) NOT NULL,
  amount_cents      BIGINT NOT NULL,
  charged_on_pickup BOOLEAN NOT NULL,
  created_at        DATETIME(6) NOT NULL,
  PRIMARY KEY (member_id, reservation_id, title_id, copy_key),
  KEY reservation_fees_created_at (created_at)
) ENGINE = InnoDB;
