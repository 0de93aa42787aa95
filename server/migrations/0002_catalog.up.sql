-- One row. Every writer locks it first, so revisions are assigned in commit order.
CREATE TABLE IF NOT EXISTS catalog_state (
  id TINYINT NOT NULL PRIMARY KEY,
  mirror_id CHAR(36) CHARACTER SET ascii NOT NULL,
  revision BIGINT NOT NULL,
  generation BIGINT NOT NULL
) ENGINE = InnoDB;

INSERT IGNORE INTO catalog_state (id, mirror_id, revision, generation) VALUES (1, UUID(), 0, 0);

-- A deleted title keeps its row as a tombstone, with NULL in both JSON columns.
-- title_id is binary, so that case, accents and trailing spaces are significant.
CREATE TABLE IF NOT EXISTS catalog_titles (
  title_id VARBINARY(128) NOT NULL PRIMARY KEY,
  revision BIGINT NOT NULL,
  generation BIGINT NOT NULL,
  linked_to_ils BOOLEAN NOT NULL,
  title_json MEDIUMBLOB NULL,
  copies_json MEDIUMBLOB NULL,
  updated_at DATETIME(3) NOT NULL,
  UNIQUE KEY catalog_titles_revision (revision)
) ENGINE = InnoDB;
