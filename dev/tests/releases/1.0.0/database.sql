SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.allowances (
    name text NOT NULL,
    used integer NOT NULL,
    resets_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.applied_edits (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    applied_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.calendar_entries (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    date date NOT NULL,
    item_ids uuid[] NOT NULL,
    outfit_id uuid,
    state text NOT NULL
);
CREATE TABLE public.categories (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    name text NOT NULL,
    kind text,
    default_life_years double precision NOT NULL,
    is_clothing boolean NOT NULL,
    icon text NOT NULL,
    colour text NOT NULL,
    track_use boolean NOT NULL
);
CREATE TABLE public.chat_messages (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    role text NOT NULL,
    text text NOT NULL,
    item_refs uuid[] NOT NULL,
    item_notes jsonb NOT NULL,
    next_steps text[] NOT NULL,
    source text,
    at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.dismissed_looks (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    item_ids uuid[] NOT NULL
);
CREATE TABLE public.erasures (
    owner_id uuid NOT NULL
);
CREATE TABLE public.items (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    name text NOT NULL,
    category_id uuid NOT NULL,
    room_id uuid,
    status text NOT NULL,
    status_before_archive text,
    disposed_on date,
    condition text NOT NULL,
    brand text,
    model text,
    serial text,
    barcode text,
    purchase_date date,
    purchase_price_minor bigint,
    sold_price_minor bigint,
    currency text NOT NULL,
    life_years double precision NOT NULL,
    residual_pct double precision NOT NULL,
    est_value_minor bigint,
    est_confidence text,
    resale_value_minor bigint,
    resale_confidence text,
    replacement_cost_minor bigint,
    replacement_confidence text,
    warranty_end date,
    insurance_note text,
    maintenance_note text,
    resale_note text,
    story text,
    sentimental boolean NOT NULL,
    photo_keys uuid[] NOT NULL,
    clothing jsonb,
    last_used_at timestamp(3) with time zone,
    use_count integer NOT NULL
);
CREATE TABLE public.ledger (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    entity text NOT NULL,
    revision bigint,
    clocks jsonb,
    deleted_at bigint
);
CREATE TABLE public.lists (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    type text NOT NULL,
    title text NOT NULL,
    recipient text,
    date date,
    completed_at timestamp(3) with time zone,
    entries jsonb NOT NULL
);
CREATE TABLE public.maintenance_entries (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    item_id uuid NOT NULL,
    date date NOT NULL,
    note text NOT NULL,
    amount_minor bigint
);
CREATE TABLE public.media (
    owner_id uuid NOT NULL,
    key uuid NOT NULL,
    state text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    transparent boolean NOT NULL,
    released_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.outfits (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    name text NOT NULL,
    occasion text,
    item_ids uuid[] NOT NULL,
    layout jsonb,
    try_on_key uuid
);
CREATE TABLE public.reminders (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    item_id uuid,
    kind text NOT NULL,
    due_date date NOT NULL,
    note text NOT NULL,
    state text NOT NULL
);
CREATE TABLE public.rooms (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    name text NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    owner_id uuid NOT NULL,
    last_used_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    last_edit_at bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.sign_in_codes (
    address_hash text NOT NULL,
    code_hash text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.stickers (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    item_id uuid NOT NULL,
    style text NOT NULL,
    image_key uuid NOT NULL
);
CREATE TABLE public.sync_epoch (
    single boolean DEFAULT true NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL
);
CREATE TABLE public.usage_events (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    item_id uuid NOT NULL,
    at timestamp(3) with time zone NOT NULL,
    day date NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    email text NOT NULL,
    currency text NOT NULL,
    idle_days integer DEFAULT 90 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    settings_clocks jsonb NOT NULL,
    item_count integer DEFAULT 0 NOT NULL,
    revision bigint DEFAULT 0 NOT NULL,
    clock bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.value_points (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    item_id uuid NOT NULL,
    at date NOT NULL,
    value_minor bigint NOT NULL,
    source text NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '26dedd88c7dae9e2e9aaf81b87f7845eedb4a186ca42ff0da96f533b373f6d57', 1799360072321);
INSERT INTO public.calendar_entries VALUES ('fb3e27f2-92df-4ffc-bf7a-5fb285acd450', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:15+00', '2027-01-07 22:25:15+00', '2030-01-01', '{ff390191-bd4a-43f1-a537-e875ee33108d,51bffa9c-15a1-4bd7-a381-e21bb6df808f}', '11ebb151-81f2-46e4-b105-0f2f920c689c', 'planned');
INSERT INTO public.categories VALUES ('47000959-ed6f-4e37-86e1-2037dee5bdd5', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Electronics', 'electronics', 5, false, 'laptop', 'blue', true);
INSERT INTO public.categories VALUES ('63c14dfa-1881-41fd-99fe-30bfa046e7f3', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Furniture', 'furniture', 12, false, 'sofa', 'brown', true);
INSERT INTO public.categories VALUES ('c9e36b57-50a9-4fc9-9c4d-21987b3ae346', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Clothing', 'clothing', 4, true, 'hanger', 'indigo', true);
INSERT INTO public.categories VALUES ('13de3ac1-9106-43f6-9ab9-859189db8eb7', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Appliances', 'appliances', 10, false, 'washing-machine', 'teal', true);
INSERT INTO public.categories VALUES ('8c72186a-bd37-4bab-b0f7-591a13e6c9dc', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Tools', 'tools', 15, false, 'hammer-wrench', 'amber', true);
INSERT INTO public.categories VALUES ('04af791e-009a-4cd1-b5ee-6d49d135340a', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Household', 'household', 8, false, 'lamp', 'green', true);
INSERT INTO public.categories VALUES ('b953a13d-629e-46f6-868c-f09fa06588c7', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Sports', 'sports', 8, false, 'bike', 'red', true);
INSERT INTO public.categories VALUES ('4e3c612f-a2cc-462c-bf24-cee34e4049e8', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Books', 'books', 10, false, 'book-open-variant', 'brown', true);
INSERT INTO public.categories VALUES ('bafb7bab-be9f-4f0b-af44-f91443d06ec2', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Luxury goods', 'luxury', 0, false, 'diamond-stone', 'purple', true);
INSERT INTO public.categories VALUES ('1c4c5705-11f5-4f40-a70e-4ed79e2a8578', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Collectibles', 'collectibles', 0, false, 'chess-knight', 'amber', true);
INSERT INTO public.categories VALUES ('95713962-8cf6-45e1-9d07-adc11a8d9e30', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Keepsakes', 'keepsakes', 0, false, 'heart', 'red', true);
INSERT INTO public.categories VALUES ('8e2a92d7-d771-41b1-8fc7-fc1cb3023abf', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Other', 'other', 5, false, 'shape', 'grey', true);
INSERT INTO public.categories VALUES ('4d290cce-5b83-4f0f-b857-6b45669c7195', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.523+00', '2027-01-07 22:25:14.523+00', 'Costumes', NULL, 5, false, 'shape', 'grey', true);
INSERT INTO public.chat_messages VALUES ('cdc01dfa-02a0-4e65-bdf4-07d29212489a', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:15.138+00', '2027-01-07 22:25:15.138+00', 'ai', 'Keep it', '{ff390191-bd4a-43f1-a537-e875ee33108d}', '[]', '{}', NULL, '2027-01-07 22:25:15.138+00');
INSERT INTO public.dismissed_looks VALUES ('26d6ae18-11cf-4d7c-bb42-ed792e7c49db', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:15.047+00', '2027-01-07 22:25:15.047+00', '{ff390191-bd4a-43f1-a537-e875ee33108d,51bffa9c-15a1-4bd7-a381-e21bb6df808f}');
INSERT INTO public.items VALUES ('51bffa9c-15a1-4bd7-a381-e21bb6df808f', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.756+00', '2027-01-07 22:25:14.756+00', 'Hat', 'c9e36b57-50a9-4fc9-9c4d-21987b3ae346', NULL, 'active', NULL, NULL, 'good', NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'USD', 4, 10, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, '{}', '{"type": "hat", "colour": null, "season": null, "pattern": null, "cutoutKey": null, "formality": null, "inLaundry": false, "cutoutAspect": null, "skipSuggestions": false}', NULL, 0);
INSERT INTO public.items VALUES ('ff390191-bd4a-43f1-a537-e875ee33108d', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.69+00', '2027-01-07 22:25:14.856+00', 'Velvet coat', '4d290cce-5b83-4f0f-b857-6b45669c7195', 'f7beb194-3052-41e4-aae1-309aca96d955', 'active', NULL, NULL, 'good', NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'USD', 5, 10, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, '{7e26792d-160d-4382-a440-77e9791bf22a}', '{"type": "coat", "colour": null, "season": null, "pattern": null, "cutoutKey": "117f76b2-4673-4383-b05f-35b41418d7a9", "formality": null, "inLaundry": false, "cutoutAspect": null, "skipSuggestions": false}', '2027-01-07 22:25:14.856+00', 1);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '47000959-ed6f-4e37-86e1-2037dee5bdd5', 'categories', 1, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '63c14dfa-1881-41fd-99fe-30bfa046e7f3', 'categories', 2, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'c9e36b57-50a9-4fc9-9c4d-21987b3ae346', 'categories', 3, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '13de3ac1-9106-43f6-9ab9-859189db8eb7', 'categories', 4, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '8c72186a-bd37-4bab-b0f7-591a13e6c9dc', 'categories', 5, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '04af791e-009a-4cd1-b5ee-6d49d135340a', 'categories', 6, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'b953a13d-629e-46f6-868c-f09fa06588c7', 'categories', 7, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '4e3c612f-a2cc-462c-bf24-cee34e4049e8', 'categories', 8, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'bafb7bab-be9f-4f0b-af44-f91443d06ec2', 'categories', 9, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '1c4c5705-11f5-4f40-a70e-4ed79e2a8578', 'categories', 10, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '95713962-8cf6-45e1-9d07-adc11a8d9e30', 'categories', 11, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '8e2a92d7-d771-41b1-8fc7-fc1cb3023abf', 'categories', 12, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '19a9a3b9-84f5-422f-9094-776e21d22cbc', 'rooms', 13, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'de8efabe-8382-4571-b233-0da7657d5835', 'rooms', 14, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '551775f5-db90-4112-9849-c1907f83fe8c', 'rooms', 15, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '9f075bf5-4676-442e-ae13-59393a3fb13e', 'rooms', 16, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '0198f7ad-1523-4ab7-994c-d76451b4615f', 'rooms', 17, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'b8ec72f9-eb6d-4d9b-8253-c625d52e2417', 'rooms', 18, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '8315ce46-d66e-48f5-b1d8-eb7e9316fb02', 'rooms', 19, '{"created": 1799360714122, "received": 1799360714140}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '4d290cce-5b83-4f0f-b857-6b45669c7195', 'categories', 20, '{"created": 1799360714523, "received": 1799360714539}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'f7beb194-3052-41e4-aae1-309aca96d955', 'rooms', 21, '{"created": 1799360714628, "received": 1799360714631}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '51bffa9c-15a1-4bd7-a381-e21bb6df808f', 'items', 23, '{"created": 1799360714756, "received": 1799360714767}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '11ebb151-81f2-46e4-b105-0f2f920c689c', 'outfits', 24, '{"created": 1799360714808, "received": 1799360714830}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'ff390191-bd4a-43f1-a537-e875ee33108d', 'items', 25, '{"created": 1799360714690, "received": 1799360714718}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'ff390191-bd4a-43f1-a537-e875ee33108d', 'history', 27, NULL, NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '6723a50c-13a8-4329-8b08-0092566215e5', 'maintenanceEntries', 28, '{"created": 1799360714930, "received": 1799360714935}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'a201209d-84de-4282-bad8-b0ddd903fea4', 'reminders', 29, '{"created": 1799360714964, "received": 1799360714974}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'fb3e27f2-92df-4ffc-bf7a-5fb285acd450', 'calendarEntries', 30, '{"created": 1799360715000, "received": 1799360715031}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '26d6ae18-11cf-4d7c-bb42-ed792e7c49db', 'dismissedLooks', 31, '{"created": 1799360715047, "received": 1799360715053}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'd1f1aa5f-5670-4742-a295-c2f2f39a45a8', 'stickers', 32, '{"created": 1799360715081, "received": 1799360715091}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '94a18558-1f56-4b56-8cf0-9061fa691216', 'lists', 33, '{"created": 1799360715111, "received": 1799360715119}', NULL);
INSERT INTO public.ledger VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'cdc01dfa-02a0-4e65-bdf4-07d29212489a', 'chatMessages', 34, '{"created": 1799360715138, "received": 1799360715152}', NULL);
INSERT INTO public.lists VALUES ('94a18558-1f56-4b56-8cf0-9061fa691216', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:15.111+00', '2027-01-07 22:25:15.111+00', 'moving', 'Move', NULL, NULL, NULL, '[{"frozen": null, "itemId": "ff390191-bd4a-43f1-a537-e875ee33108d", "packed": false, "boxLabel": null}]');
INSERT INTO public.maintenance_entries VALUES ('6723a50c-13a8-4329-8b08-0092566215e5', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.93+00', '2027-01-07 22:25:14.93+00', 'ff390191-bd4a-43f1-a537-e875ee33108d', '2027-01-07', '', NULL);
INSERT INTO public.media VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '7e26792d-160d-4382-a440-77e9791bf22a', 'stored', 64, 48, false, '2027-01-07 22:25:14.231+00');
INSERT INTO public.media VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '117f76b2-4673-4383-b05f-35b41418d7a9', 'stored', 64, 48, false, '2027-01-07 22:25:14.297+00');
INSERT INTO public.media VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '6e03194d-99f5-4db5-847c-fed183dad530', 'stored', 64, 48, false, '2027-01-07 22:25:14.353+00');
INSERT INTO public.media VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2fc4c3e5-973e-48f3-9814-6b669b5eb578', 'stored', 64, 48, false, '2027-01-07 22:25:14.44+00');
INSERT INTO public.outfits VALUES ('11ebb151-81f2-46e4-b105-0f2f920c689c', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.808+00', '2027-01-07 22:25:14.808+00', 'Opera', NULL, '{ff390191-bd4a-43f1-a537-e875ee33108d,51bffa9c-15a1-4bd7-a381-e21bb6df808f}', NULL, '6e03194d-99f5-4db5-847c-fed183dad530');
INSERT INTO public.reminders VALUES ('a201209d-84de-4282-bad8-b0ddd903fea4', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.964+00', '2027-01-07 22:25:14.964+00', 'ff390191-bd4a-43f1-a537-e875ee33108d', 'custom', '2030-01-01', '', 'open');
INSERT INTO public.rooms VALUES ('19a9a3b9-84f5-422f-9094-776e21d22cbc', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Living room');
INSERT INTO public.rooms VALUES ('de8efabe-8382-4571-b233-0da7657d5835', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Kitchen');
INSERT INTO public.rooms VALUES ('551775f5-db90-4112-9849-c1907f83fe8c', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Bedroom');
INSERT INTO public.rooms VALUES ('9f075bf5-4676-442e-ae13-59393a3fb13e', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Bathroom');
INSERT INTO public.rooms VALUES ('0198f7ad-1523-4ab7-994c-d76451b4615f', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Office');
INSERT INTO public.rooms VALUES ('b8ec72f9-eb6d-4d9b-8253-c625d52e2417', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Garage');
INSERT INTO public.rooms VALUES ('8315ce46-d66e-48f5-b1d8-eb7e9316fb02', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.122+00', '2027-01-07 22:25:14.122+00', 'Storage');
INSERT INTO public.rooms VALUES ('f7beb194-3052-41e4-aae1-309aca96d955', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.628+00', '2027-01-07 22:25:14.628+00', 'Attic');
INSERT INTO public.stickers VALUES ('d1f1aa5f-5670-4742-a295-c2f2f39a45a8', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:15.081+00', '2027-01-07 22:25:15.081+00', 'ff390191-bd4a-43f1-a537-e875ee33108d', 'cartoon', '2fc4c3e5-973e-48f3-9814-6b669b5eb578');
INSERT INTO public.sync_epoch VALUES (true, '17605d7f-76fd-41ae-ab8e-eb3e2799cef3');
INSERT INTO public.usage_events VALUES ('61f34e18-2743-89ae-8c08-0840c95cb2da', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.856+00', '2027-01-07 22:25:14.856+00', 'ff390191-bd4a-43f1-a537-e875ee33108d', '2027-01-07 22:25:14.856+00', '2027-01-07');
INSERT INTO public.users VALUES ('4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', 'owner@example.com', 'USD', 90, '2027-01-07 22:25:14.112+00', '2027-01-07 22:25:14.112+00', '{"created": 0}', 2, 34, 1799360715138);
INSERT INTO public.value_points VALUES ('4a83cc5d-becb-4c05-b56e-547506adeb53', '4600d8b0-8fda-4e6a-8f78-b4f8e2569a3b', '2027-01-07 22:25:14.889+00', '2027-01-07 22:25:14.889+00', 'ff390191-bd4a-43f1-a537-e875ee33108d', '2027-01-07', 500, 'manual');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.applied_edits
    ADD CONSTRAINT applied_edits_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.calendar_entries
    ADD CONSTRAINT calendar_entries_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.dismissed_looks
    ADD CONSTRAINT dismissed_looks_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.erasures
    ADD CONSTRAINT erasures_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.items
    ADD CONSTRAINT items_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.ledger
    ADD CONSTRAINT ledger_owner_id_id_entity_pk PRIMARY KEY (owner_id, id, entity);
ALTER TABLE ONLY public.lists
    ADD CONSTRAINT lists_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.maintenance_entries
    ADD CONSTRAINT maintenance_entries_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_owner_id_key_pk PRIMARY KEY (owner_id, key);
ALTER TABLE ONLY public.outfits
    ADD CONSTRAINT outfits_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.reminders
    ADD CONSTRAINT reminders_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.rooms
    ADD CONSTRAINT rooms_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (address_hash);
ALTER TABLE ONLY public.stickers
    ADD CONSTRAINT stickers_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.sync_epoch
    ADD CONSTRAINT sync_epoch_pkey PRIMARY KEY (single);
ALTER TABLE ONLY public.usage_events
    ADD CONSTRAINT usage_events_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.value_points
    ADD CONSTRAINT value_points_owner_id_id_pk PRIMARY KEY (owner_id, id);
CREATE INDEX calendar_entries_outfit_index ON public.calendar_entries USING btree (owner_id, outfit_id);
CREATE INDEX items_category_index ON public.items USING btree (owner_id, category_id);
CREATE INDEX items_room_index ON public.items USING btree (owner_id, room_id);
CREATE INDEX ledger_owner_id_revision_index ON public.ledger USING btree (owner_id, revision);
CREATE INDEX maintenance_entries_item_index ON public.maintenance_entries USING btree (owner_id, item_id);
CREATE INDEX reminders_item_index ON public.reminders USING btree (owner_id, item_id);
CREATE INDEX sessions_owner_id_index ON public.sessions USING btree (owner_id);
CREATE INDEX stickers_item_index ON public.stickers USING btree (owner_id, item_id);
CREATE INDEX usage_events_item_index ON public.usage_events USING btree (owner_id, item_id);
CREATE INDEX value_points_item_index ON public.value_points USING btree (owner_id, item_id);
ALTER TABLE ONLY public.applied_edits
    ADD CONSTRAINT applied_edits_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.calendar_entries
    ADD CONSTRAINT calendar_entries_outfit_fk FOREIGN KEY (owner_id, outfit_id) REFERENCES public.outfits(owner_id, id);
ALTER TABLE ONLY public.calendar_entries
    ADD CONSTRAINT calendar_entries_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.dismissed_looks
    ADD CONSTRAINT dismissed_looks_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.items
    ADD CONSTRAINT items_category_fk FOREIGN KEY (owner_id, category_id) REFERENCES public.categories(owner_id, id);
ALTER TABLE ONLY public.items
    ADD CONSTRAINT items_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.items
    ADD CONSTRAINT items_room_fk FOREIGN KEY (owner_id, room_id) REFERENCES public.rooms(owner_id, id);
ALTER TABLE ONLY public.ledger
    ADD CONSTRAINT ledger_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.lists
    ADD CONSTRAINT lists_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.maintenance_entries
    ADD CONSTRAINT maintenance_entries_item_fk FOREIGN KEY (owner_id, item_id) REFERENCES public.items(owner_id, id);
ALTER TABLE ONLY public.maintenance_entries
    ADD CONSTRAINT maintenance_entries_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.outfits
    ADD CONSTRAINT outfits_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reminders
    ADD CONSTRAINT reminders_item_fk FOREIGN KEY (owner_id, item_id) REFERENCES public.items(owner_id, id);
ALTER TABLE ONLY public.reminders
    ADD CONSTRAINT reminders_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.rooms
    ADD CONSTRAINT rooms_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.stickers
    ADD CONSTRAINT stickers_item_fk FOREIGN KEY (owner_id, item_id) REFERENCES public.items(owner_id, id);
ALTER TABLE ONLY public.stickers
    ADD CONSTRAINT stickers_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.usage_events
    ADD CONSTRAINT usage_events_item_fk FOREIGN KEY (owner_id, item_id) REFERENCES public.items(owner_id, id);
ALTER TABLE ONLY public.usage_events
    ADD CONSTRAINT usage_events_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.value_points
    ADD CONSTRAINT value_points_item_fk FOREIGN KEY (owner_id, item_id) REFERENCES public.items(owner_id, id);
ALTER TABLE ONLY public.value_points
    ADD CONSTRAINT value_points_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
