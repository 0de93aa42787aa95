-- A database of schema version 4, as release 1.0.0 wrote it. All data is invented.
-- Never edit this file: add one for each new format.

CREATE TABLE `branch_list` (
  `id` tinyint(4) NOT NULL,
  `branches_json` mediumblob NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `branch_list` VALUES
  (1, '[{"id":"MAG","name":"Magazin","hidden":true},{"id":"ZB","name":"Zentralbibliothek","address":"Mühlenweg 1\\n12345 Lindenau","phone":"01234 5678","email":"info@lindenau.example","openingHours":[{"weekday":0,"opens":"11:00","closes":"15:00"},{"weekday":1,"opens":"10:00","closes":"18:00"},{"weekday":2,"opens":"10:00","closes":"18:00"},{"weekday":3,"opens":"10:00","closes":"18:00"},{"weekday":4,"opens":"10:00","closes":"18:00"},{"weekday":5,"opens":"10:00","closes":"18:00"},{"weekday":6,"opens":"10:00","closes":"14:00"}],"closedDates":["2027-03-26"]}]');

CREATE TABLE `catalog_state` (
  `id` tinyint(4) NOT NULL,
  `mirror_id` char(36) CHARACTER SET ascii COLLATE ascii_general_ci NOT NULL,
  `revision` bigint(20) NOT NULL,
  `generation` bigint(20) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `catalog_state` VALUES
  (1, 'c7b71198-0d70-11f2-bb7f-02fc00000001', 6, 2);

CREATE TABLE `catalog_titles` (
  `title_id` varbinary(128) NOT NULL,
  `revision` bigint(20) NOT NULL,
  `generation` bigint(20) NOT NULL,
  `linked_to_ils` tinyint(1) NOT NULL,
  `title_json` mediumblob DEFAULT NULL,
  `copies_json` mediumblob DEFAULT NULL,
  `updated_at` datetime(3) NOT NULL,
  PRIMARY KEY (`title_id`),
  UNIQUE KEY `catalog_titles_revision` (`revision`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `catalog_titles` VALUES
  ('1', 2, 2, 1, '{"id":"1","linkedToIls":true,"title":"Die Glasbläser","sortTitle":"Glasbläser","subtitle":"Roman","otherTitles":["The glassblowers"],"authors":["Hanna Brodersen"],"people":[{"name":"Hanna Brodersen","role":"Autor:in"},{"name":"Zoë Öztürk","role":"Übersetzung"}],"format":"book","year":2021,"isbns":["9783161484100"],"publisher":"Möwen-Verlag","edition":"2. Auflage","extent":"320 Seiten","language":"Deutsch","series":[{"name":"Küstensaga","volume":"3"}],"subjects":["Handwerk"],"keywords":["Glashütte"],"summary":"Jule''s Geheimnis heißt \\"Łódź\\" \\u0026 glänzt 🌊\\n\\nZweiter Absatz.","audience":"ab 14 Jahren","coverLink":"https://cover.lindenau.example/1.jpg","addedDate":"2021-05-04"}', '[{"id":"M1","branchId":"ZB","shelfMark":"SL Brod","volume":"Band 1","itemType":"BUCH","status":"available"},{"id":"M2","branchId":"ZB","shelfMark":"SL Brod","itemType":"BUCH","status":"on_loan","dueDate":"2027-02-01"},{"id":"M3","branchId":"ZB","shelfMark":"SL Brod","itemType":"BUCH","status":"reserved"},{"id":"M4","branchId":"ZB","shelfMark":"SL Brod","itemType":"BUCH","status":"in_transit"},{"id":"M5","branchId":"MAG","shelfMark":"SL Brod","itemType":"BUCH","status":"not_lendable"}]', '2027-01-11 03:40:44.091'),
  ('2', 6, 0, 0, NULL, NULL, '2027-01-11 03:40:44.133'),
  ('3', 4, 2, 1, '{"id":"3","linkedToIls":true,"title":"Wattwanderung","format":"book","addedDate":"2027-01-11"}', '[{"id":"M0000006","branchId":"ZB","itemType":"BUCH","status":"on_loan","dueDate":"2027-01-25"}]', '2027-01-11 03:40:44.095'),
  ('4', 5, 2, 1, '{"id":"4","linkedToIls":true,"title":"Deichbau","format":"book","addedDate":"2027-01-11"}', '[{"id":"M0000007","branchId":"ZB","itemType":"BUCH","status":"on_loan","dueDate":"2027-01-25"}]', '2027-01-11 03:40:44.095'),
  ('eb-77', 1, 0, 0, '{"id":"eb-77","title":"Nebelküste","format":"ebook","isDigital":true,"portalUrl":"https://emedien.lindenau.example/eb-77"}', 'null', '2027-01-11 03:40:44.055');

CREATE TABLE `login_attempts` (
  `id` bigint(20) NOT NULL AUTO_INCREMENT,
  `card_hash` binary(32) NOT NULL,
  `address_hash` binary(32) NOT NULL,
  `attempted_at` datetime(6) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `login_attempts_card` (`card_hash`,`attempted_at`),
  KEY `login_attempts_address` (`address_hash`,`attempted_at`)
) ENGINE=InnoDB AUTO_INCREMENT=7 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `login_attempts` VALUES
  (2, X'4e430451320d30bd2efeef96a5a395899fca0cda7f8b7a77c4ca0f3eba738fbd', X'83b83ef68065d403a54b0e428f4674466f757dc5b731abb91e1359465513d3e5', '2027-01-11 03:40:44.203175'),
  (3, X'4e430451320d30bd2efeef96a5a395899fca0cda7f8b7a77c4ca0f3eba738fbd', X'83b83ef68065d403a54b0e428f4674466f757dc5b731abb91e1359465513d3e5', '2027-01-11 03:40:44.205516'),
  (4, X'4e430451320d30bd2efeef96a5a395899fca0cda7f8b7a77c4ca0f3eba738fbd', X'83b83ef68065d403a54b0e428f4674466f757dc5b731abb91e1359465513d3e5', '2027-01-11 03:40:44.207698'),
  (5, X'4e430451320d30bd2efeef96a5a395899fca0cda7f8b7a77c4ca0f3eba738fbd', X'83b83ef68065d403a54b0e428f4674466f757dc5b731abb91e1359465513d3e5', '2027-01-11 03:40:44.210476'),
  (6, X'4e430451320d30bd2efeef96a5a395899fca0cda7f8b7a77c4ca0f3eba738fbd', X'83b83ef68065d403a54b0e428f4674466f757dc5b731abb91e1359465513d3e5', '2027-01-11 03:40:44.213978');

CREATE TABLE `operator_alerts` (
  `alert_key` varbinary(255) NOT NULL,
  `raised_at` datetime(6) NOT NULL,
  PRIMARY KEY (`alert_key`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `operator_alerts` VALUES
  ('fee-mismatch/1.00/1.50', '2027-01-11 03:40:44.23045');

CREATE TABLE `pending_writes` (
  `member_id` varbinary(255) NOT NULL,
  `key_hash` binary(32) NOT NULL,
  `expires_at` datetime(6) NOT NULL,
  PRIMARY KEY (`member_id`,`key_hash`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `pending_writes` VALUES
  ('7', X'ba731629ca010e5f7b26384ea17a303ecaae23185e52b5c68998f50965e0c9bf', '2027-01-11 03:45:44.2363');

CREATE TABLE `reservation_fees` (
  `member_id` varbinary(255) NOT NULL,
  `reservation_id` varbinary(255) NOT NULL,
  `title_id` varbinary(255) NOT NULL,
  `copy_key` varbinary(255) NOT NULL,
  `amount_cents` bigint(20) NOT NULL,
  `charged_on_pickup` tinyint(1) NOT NULL,
  `created_at` datetime(6) NOT NULL,
  PRIMARY KEY (`member_id`,`reservation_id`,`title_id`,`copy_key`),
  KEY `reservation_fees_created_at` (`created_at`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `reservation_fees` VALUES
  ('7', '', '4', '', 100, 0, '2027-01-11 03:40:44.2363'),
  ('7', '2', '', '', 150, 0, '2027-01-11 03:40:44.227557');

CREATE TABLE `schema_migrations` (
  `version` bigint(20) NOT NULL,
  `dirty` tinyint(1) NOT NULL,
  PRIMARY KEY (`version`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `schema_migrations` VALUES
  (4, 0);

CREATE TABLE `sessions` (
  `id` varbinary(64) NOT NULL,
  `member_id` varbinary(255) NOT NULL,
  `card_hash` binary(32) NOT NULL,
  `expires_at` datetime(6) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `sessions_member_id` (`member_id`),
  KEY `sessions_card_hash` (`card_hash`),
  KEY `sessions_expires_at` (`expires_at`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `sessions` VALUES
  ('73R7QRBO6UPY3D7JFZZGTVD36F', '7', X'7c10e90018e565e0b01d178fb0279cc43c5ff42ab2cb6bf4f471df0b684ceaf7', '2027-01-11 15:40:44');

CREATE TABLE `sync_state` (
  `id` tinyint(4) NOT NULL,
  `refreshed_at` datetime(3) DEFAULT NULL,
  `failing_since` datetime(3) DEFAULT NULL,
  `state_json` mediumblob NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `sync_state` VALUES
  (1, '2027-01-11 03:40:46.263', '2027-01-11 03:40:46.277', '{"checkpoint":"2027-01-11T03:41:26Z","fullHarvest":{"generation":2,"cursor":"marcxml/2////0/0/3"},"nextFullHarvestAt":"2027-01-17T01:00:00+01:00","nextBranchSyncAt":"2027-01-11T03:55:46.261475147Z","backlogCursors":["marcxml/2/2027-01-11T03:40:16Z///0/0/3"],"reservedTitleIds":["1"],"transfers":{"1":{"M4":"in_transit"}},"lastRecheckedTitleId":"1"}');
