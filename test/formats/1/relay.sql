-- A pg_dump of the first release's tables. Its groups' tokens are 64 a's and 64 b's.

CREATE TABLE counters (
    key text NOT NULL,
    count integer NOT NULL,
    expires_at bigint NOT NULL
);

CREATE TABLE groups (
    id text NOT NULL COLLATE pg_catalog."C",
    push_number integer NOT NULL,
    push_id uuid NOT NULL,
    record_count integer NOT NULL,
    byte_count integer NOT NULL
);

CREATE TABLE migrations (
    number integer NOT NULL
);

CREATE TABLE pairings (
    code text NOT NULL,
    host_key_hash text NOT NULL,
    host_ticket_hash text NOT NULL,
    guest_ticket_hash text,
    guest_key text,
    host_key text,
    sealed_secret text,
    expires_at bigint NOT NULL
);

CREATE TABLE pushes (
    group_id text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    number integer NOT NULL
);

CREATE TABLE records (
    key text GENERATED ALWAYS AS ((group_id || id)) STORED NOT NULL COLLATE pg_catalog."C",
    group_id text NOT NULL COLLATE pg_catalog."C",
    id text NOT NULL COLLATE pg_catalog."C",
    blob bytea NOT NULL,
    push_number integer NOT NULL,
    push_id uuid NOT NULL
);

INSERT INTO counters VALUES ('requestsByGroup e0e77a507412b120f6ede61f62295b1a7b2ff19d3dcc8f7253e51663470c888e', 3, 1799366460000);
INSERT INTO counters VALUES ('requestsByGroup 4ca14526b2751b640d549ce7caf8ac39438592211a0ec370064d57666a682ad6', 1, 1799366460000);
INSERT INTO counters VALUES ('groupsByAddress 203.0.113.1', 2, 1799370000000);
INSERT INTO counters VALUES ('codesByAddress 203.0.113.1', 1, 1799370000000);

INSERT INTO groups VALUES ('e0e77a507412b120f6ede61f62295b1a7b2ff19d3dcc8f7253e51663470c888e', 3, '6628ef6f-b498-4c4b-b04b-7af799b1f3c6', 2, 14);
INSERT INTO groups VALUES ('4ca14526b2751b640d549ce7caf8ac39438592211a0ec370064d57666a682ad6', 1, '1e3beeda-f6de-41f3-b2ef-7f65868d40c9', 1, 13);

INSERT INTO migrations VALUES (1);

INSERT INTO pairings VALUES ('1QKR9P', 'cccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccccc', 'e1027fb9633086f270bb145a0b5a35882e253eafacc890b0fe685a75d5f31a3c', NULL, NULL, NULL, NULL, 1799367000000);

INSERT INTO pushes VALUES ('e0e77a507412b120f6ede61f62295b1a7b2ff19d3dcc8f7253e51663470c888e', '0ad6f7bf-8231-4846-b54b-36bd19d2a802', 1);
INSERT INTO pushes VALUES ('e0e77a507412b120f6ede61f62295b1a7b2ff19d3dcc8f7253e51663470c888e', 'f8c07074-02ce-4cf3-aba3-cc6f90ecd424', 2);
INSERT INTO pushes VALUES ('e0e77a507412b120f6ede61f62295b1a7b2ff19d3dcc8f7253e51663470c888e', '6628ef6f-b498-4c4b-b04b-7af799b1f3c6', 3);
INSERT INTO pushes VALUES ('4ca14526b2751b640d549ce7caf8ac39438592211a0ec370064d57666a682ad6', '1e3beeda-f6de-41f3-b2ef-7f65868d40c9', 1);

INSERT INTO records VALUES (DEFAULT, 'e0e77a507412b120f6ede61f62295b1a7b2ff19d3dcc8f7253e51663470c888e', '2222222222222222222222222222222222222222222222222222222222222222', '\x74776f', 2, 'f8c07074-02ce-4cf3-aba3-cc6f90ecd424');
INSERT INTO records VALUES (DEFAULT, 'e0e77a507412b120f6ede61f62295b1a7b2ff19d3dcc8f7253e51663470c888e', '1111111111111111111111111111111111111111111111111111111111111111', '\x6f6e652c20656469746564', 3, '6628ef6f-b498-4c4b-b04b-7af799b1f3c6');
INSERT INTO records VALUES (DEFAULT, '4ca14526b2751b640d549ce7caf8ac39438592211a0ec370064d57666a682ad6', '1111111111111111111111111111111111111111111111111111111111111111', '\x616e6f746865722067726f7570', 1, '1e3beeda-f6de-41f3-b2ef-7f65868d40c9');

ALTER TABLE ONLY counters
    ADD CONSTRAINT counters_pkey PRIMARY KEY (key);

ALTER TABLE ONLY groups
    ADD CONSTRAINT groups_pkey PRIMARY KEY (id);

ALTER TABLE ONLY migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (number);

ALTER TABLE ONLY pairings
    ADD CONSTRAINT pairings_guest_ticket_hash_key UNIQUE (guest_ticket_hash);

ALTER TABLE ONLY pairings
    ADD CONSTRAINT pairings_host_ticket_hash_key UNIQUE (host_ticket_hash);

ALTER TABLE ONLY pairings
    ADD CONSTRAINT pairings_pkey PRIMARY KEY (code);

ALTER TABLE ONLY pushes
    ADD CONSTRAINT pushes_pkey PRIMARY KEY (group_id, id);

ALTER TABLE ONLY records
    ADD CONSTRAINT records_pkey PRIMARY KEY (key);

CREATE INDEX records_group_id_push_number_idx ON records USING btree (group_id, push_number);

ALTER TABLE ONLY pushes
    ADD CONSTRAINT pushes_group_id_fkey FOREIGN KEY (group_id) REFERENCES groups(id) ON DELETE CASCADE;

ALTER TABLE ONLY records
    ADD CONSTRAINT records_group_id_fkey FOREIGN KEY (group_id) REFERENCES groups(id) ON DELETE CASCADE;
