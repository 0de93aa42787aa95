-- One row. Only the holder of the sync lock writes it.
CREATE TABLE IF NOT EXISTS sync_state (
  id TINYINT NOT NULL PRIMARY KEY,
  refreshed_at DATETIME(3) NULL,
  failing_since DATETIME(3) NULL,
  state_json MEDIUMBLOB NOT NULL
) ENGINE = InnoDB;

INSERT IGNORE INTO sync_state (id, state_json) VALUES (1, '{}');

-- One row with the ILS's branches, which are always read and replaced together.
CREATE TABLE IF NOT EXISTS branch_list (
  id TINYINT NOT NULL PRIMARY KEY,
  branches_json MEDIUMBLOB NOT NULL
) ENGINE = InnoDB;

INSERT IGNORE INTO branch_list (id, branches_json) VALUES (1, '[]');
