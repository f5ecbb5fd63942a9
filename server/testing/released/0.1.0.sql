-- A dump of a database that version 0.1.0 wrote. Never edit it.
SET check_function_bodies = false;
CREATE FUNCTION public.announce_access_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  PERFORM pg_notify('access', json_build_object('userId', to_jsonb(OLD) ->> TG_ARGV[0])::text);
  RETURN NULL;
END $$;
CREATE FUNCTION public.watchable_routes(at timestamp with time zone) RETURNS TABLE(route_id uuid, alarm_id uuid, since_ms bigint)
    LANGUAGE sql STABLE
    AS $$
  SELECT r.id, a.id, (extract(epoch FROM a.pressed_at - interval '2 hours') * 1000)::bigint
  FROM routes r JOIN alarms a ON a.user_id = r.user_id AND a.ended_at IS NULL
  UNION ALL
  SELECT r.id, NULL, (extract(epoch FROM at - interval '2 hours') * 1000)::bigint
  FROM routes r WHERE r.shared_until > at
$$;
CREATE TABLE public.alarm_events (
    alarm_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL,
    type text NOT NULL,
    by_user_id uuid NOT NULL,
    note text,
    "position" jsonb,
    forwarded_to text,
    close_reason text,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.alarm_positions (
    alarm_id uuid NOT NULL,
    press integer NOT NULL,
    seq bigint NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    accuracy_m double precision,
    altitude_m double precision,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.alarm_presses (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    alarm_id uuid,
    pressed_at timestamp with time zone
);
CREATE TABLE public.alarms (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    status text NOT NULL,
    version integer NOT NULL,
    at_press jsonb,
    latest jsonb,
    confirmed jsonb,
    outside_italy boolean,
    near_border boolean NOT NULL,
    called112 boolean NOT NULL,
    tags text[] NOT NULL,
    people_count integer NOT NULL,
    battery_pct integer,
    language text,
    operator_id uuid,
    forwarded_to text,
    close_reason text,
    press_count integer NOT NULL,
    pressed_again boolean NOT NULL,
    stand_down_pending boolean NOT NULL,
    attention_at timestamp with time zone,
    pressed_at timestamp with time zone NOT NULL,
    last_pressed_at timestamp with time zone NOT NULL,
    last_contact_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    ended_at timestamp with time zone,
    arrival bigint NOT NULL,
    CONSTRAINT alarms_check CHECK (((ended_at IS NOT NULL) = (status = ANY (ARRAY['closed'::text, 'cancelled'::text])))),
    CONSTRAINT alarms_status_check CHECK ((status = ANY (ARRAY['sent'::text, 'received'::text, 'acknowledged'::text, 'verified'::text, 'forwarded'::text, 'closed'::text, 'cancelled'::text])))
);
ALTER TABLE public.alarms ALTER COLUMN arrival ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.alarms_arrival_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.case_reads (
    alarm_id uuid NOT NULL,
    operator_id uuid NOT NULL,
    at timestamp with time zone NOT NULL
);
CREATE UNLOGGED TABLE public.console_polls (
    session_id uuid NOT NULL,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.database_purpose (
    only_row boolean DEFAULT true NOT NULL,
    demo boolean NOT NULL,
    CONSTRAINT database_purpose_only_row_check CHECK (only_row)
);
CREATE TABLE public.pagers (
    phone_hash bytea NOT NULL,
    paged_at timestamp with time zone,
    paged_for text[] DEFAULT '{}'::text[] NOT NULL,
    failed_at timestamp with time zone
);
CREATE TABLE public.route_points (
    route_id uuid NOT NULL,
    seq integer NOT NULL,
    segment integer NOT NULL,
    recorded_ms bigint NOT NULL,
    placed_ms bigint NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    accuracy_m double precision,
    altitude_m double precision
);
CREATE TABLE public.routes (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    status text DEFAULT 'recording'::text NOT NULL,
    started_at timestamp with time zone NOT NULL,
    ended_at timestamp with time zone,
    shared_until timestamp with time zone,
    deleted_at timestamp with time zone,
    point_count integer DEFAULT 0 NOT NULL,
    last_point_ms bigint,
    figured_points integer DEFAULT 0 NOT NULL,
    distance_m double precision DEFAULT 0 NOT NULL,
    ascent_m double precision DEFAULT 0 NOT NULL,
    duration_s double precision DEFAULT 0 NOT NULL
)
WITH (fillfactor='70');
CREATE TABLE public.schemaversion (
    version bigint NOT NULL,
    name text,
    md5 text,
    run_at timestamp with time zone
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    client text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT sessions_client_check CHECK ((client = ANY (ARRAY['device'::text, 'portal'::text])))
);
CREATE TABLE public.sign_in_codes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    phone_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    address_hash bytea,
    tries integer DEFAULT 0 NOT NULL,
    used boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.signing_key (
    secret text NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    phone text,
    first_name text,
    last_name text,
    birth_date date,
    emergency_contact_phone text,
    medical_notes text,
    role text DEFAULT 'user'::text NOT NULL,
    device_id text,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    deletion_requested_at timestamp with time zone,
    erased_at timestamp with time zone,
    CONSTRAINT users_role_check CHECK ((role = ANY (ARRAY['user'::text, 'operator'::text])))
);
INSERT INTO public.alarm_events VALUES ('b730ed21-505c-4956-b4de-0d3021c2172f', '0c6a9d55-b0d1-4b11-abda-572e663b166d', 1, 'raised', '75b5f6b5-b275-4ecb-99be-108c40ed615f', NULL, NULL, NULL, NULL, '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_events VALUES ('b730ed21-505c-4956-b4de-0d3021c2172f', '08b4a234-f2f2-4087-b069-a9b1f853be0b', 2, 'seen', 'a5b25537-feab-4b50-a5f9-1811e8429a81', NULL, NULL, NULL, NULL, '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_events VALUES ('b730ed21-505c-4956-b4de-0d3021c2172f', 'a9e68150-5bac-4862-896c-e75b722909ae', 3, 'acknowledge', 'a5b25537-feab-4b50-a5f9-1811e8429a81', NULL, NULL, NULL, NULL, '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_events VALUES ('b730ed21-505c-4956-b4de-0d3021c2172f', '4b5686b2-aed3-4cc8-aff1-b1a8802f7be8', 4, 'verify', 'a5b25537-feab-4b50-a5f9-1811e8429a81', NULL, '{"lat": 46.5086, "lon": 11.7567, "accuracyM": 8, "altitudeM": null, "timestamp": "2027-01-06T10:00:00.000Z"}', NULL, NULL, '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_events VALUES ('b730ed21-505c-4956-b4de-0d3021c2172f', '07d6f8cf-9554-4021-9295-e49abc60f95f', 5, 'forward', 'a5b25537-feab-4b50-a5f9-1811e8429a81', NULL, NULL, 'Soccorso Alpino e Speleologico Trentino', NULL, '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_events VALUES ('b730ed21-505c-4956-b4de-0d3021c2172f', '9d64952d-7d44-4113-ac27-055f6d1f9efd', 6, 'close', 'a5b25537-feab-4b50-a5f9-1811e8429a81', NULL, NULL, NULL, 'rescued', '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_events VALUES ('ef963092-29d7-462c-a51b-4a3e1f80b389', '6c1d1ba9-b4fe-4835-b5d7-8108b418ede8', 1, 'raised', '75b5f6b5-b275-4ecb-99be-108c40ed615f', NULL, NULL, NULL, NULL, '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_events VALUES ('ef963092-29d7-462c-a51b-4a3e1f80b389', 'a59deb0d-2de3-490d-babe-f195c0174e4e', 3, 'seen', 'a5b25537-feab-4b50-a5f9-1811e8429a81', NULL, NULL, NULL, NULL, '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_events VALUES ('ef963092-29d7-462c-a51b-4a3e1f80b389', '7b838d7e-885a-4705-8f4e-640cb8d3a2d1', 4, 'acknowledge', 'a5b25537-feab-4b50-a5f9-1811e8429a81', NULL, NULL, NULL, NULL, '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_events VALUES ('ef963092-29d7-462c-a51b-4a3e1f80b389', '4aee4fe7-a4d8-4c58-ba30-190584a5e5e7', 5, 'verify', 'a5b25537-feab-4b50-a5f9-1811e8429a81', NULL, '{"lat": 46.51, "lon": 11.76, "accuracyM": 5, "altitudeM": null, "timestamp": "2027-01-06T10:00:00.000Z"}', NULL, NULL, '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_positions VALUES ('ef963092-29d7-462c-a51b-4a3e1f80b389', 1, 0, 46.51, 11.76, 5, NULL, '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_presses VALUES ('75b5f6b5-b275-4ecb-99be-108c40ed615f', 'b730ed21-505c-4956-b4de-0d3021c2172f', 'b730ed21-505c-4956-b4de-0d3021c2172f', '2027-01-06 10:00:00+00');
INSERT INTO public.alarm_presses VALUES ('75b5f6b5-b275-4ecb-99be-108c40ed615f', 'ef963092-29d7-462c-a51b-4a3e1f80b389', 'ef963092-29d7-462c-a51b-4a3e1f80b389', '2027-01-06 10:00:00+00');
INSERT INTO public.alarms OVERRIDING SYSTEM VALUE VALUES ('b730ed21-505c-4956-b4de-0d3021c2172f', '75b5f6b5-b275-4ecb-99be-108c40ed615f', 'closed', 6, '{"lat": 46.5086, "lon": 11.7567, "accuracyM": 8, "altitudeM": null, "timestamp": "2027-01-06T10:00:00.000Z"}', '{"lat": 46.5086, "lon": 11.7567, "accuracyM": 8, "altitudeM": null, "timestamp": "2027-01-06T10:00:00.000Z"}', '{"lat": 46.5086, "lon": 11.7567, "accuracyM": 8, "altitudeM": null, "timestamp": "2027-01-06T10:00:00.000Z"}', false, false, false, '{injured}', 1, NULL, NULL, 'a5b25537-feab-4b50-a5f9-1811e8429a81', 'Soccorso Alpino e Speleologico Trentino', 'rescued', 1, false, false, NULL, '2027-01-06 10:00:00+00', '2027-01-06 10:00:00+00', '2027-01-06 10:00:00+00', '2027-01-06 10:00:00+00', '2027-01-06 10:00:00+00', '2027-01-06 10:00:00+00', 1);
INSERT INTO public.alarms OVERRIDING SYSTEM VALUE VALUES ('ef963092-29d7-462c-a51b-4a3e1f80b389', '75b5f6b5-b275-4ecb-99be-108c40ed615f', 'verified', 5, '{"lat": 46.5086, "lon": 11.7567, "accuracyM": 8, "altitudeM": null, "timestamp": "2027-01-06T10:00:00.000Z"}', '{"lat": 46.51, "lon": 11.76, "accuracyM": 5, "altitudeM": null, "timestamp": "2027-01-06T10:00:00.000Z"}', '{"lat": 46.51, "lon": 11.76, "accuracyM": 5, "altitudeM": null, "timestamp": "2027-01-06T10:00:00.000Z"}', false, false, false, '{}', 1, 40, NULL, 'a5b25537-feab-4b50-a5f9-1811e8429a81', NULL, NULL, 1, false, false, '2027-01-06 10:10:00+00', '2027-01-06 10:00:00+00', '2027-01-06 10:00:00+00', '2027-01-06 10:00:00+00', '2027-01-06 10:00:00+00', '2027-01-06 10:00:00+00', NULL, 6);
INSERT INTO public.case_reads VALUES ('b730ed21-505c-4956-b4de-0d3021c2172f', 'a5b25537-feab-4b50-a5f9-1811e8429a81', '2027-01-06 10:00:00+00');
INSERT INTO public.case_reads VALUES ('ef963092-29d7-462c-a51b-4a3e1f80b389', 'a5b25537-feab-4b50-a5f9-1811e8429a81', '2027-01-06 10:00:00+00');
INSERT INTO public.route_points VALUES ('e2d164de-f803-40c5-90d0-a69b51c9055f', 0, 0, 1799229540000, 1799229540000, 46, 11, 5, 2000);
INSERT INTO public.route_points VALUES ('e2d164de-f803-40c5-90d0-a69b51c9055f', 1, 0, 1799229550000, 1799229550000, 46.001, 11, 5, 2000);
INSERT INTO public.route_points VALUES ('e2d164de-f803-40c5-90d0-a69b51c9055f', 2, 0, 1799229560000, 1799229560000, 46.002, 11, 5, 2000);
INSERT INTO public.routes VALUES ('e2d164de-f803-40c5-90d0-a69b51c9055f', '75b5f6b5-b275-4ecb-99be-108c40ed615f', 'Sella', 'recording', '2027-01-06 08:00:00+00', NULL, NULL, NULL, 3, 1799229560000, 3, 222.39016046733764, 0, 20);
INSERT INTO public.schemaversion VALUES (0, NULL, NULL, NULL);
INSERT INTO public.schemaversion VALUES (1, 'accounts', 'd7d2a4258aea3c07d984e2895fdc5886', '2027-01-06 10:01:12.686+00');
INSERT INTO public.schemaversion VALUES (2, 'alarms', 'aa1caad70b6d816e216f501157d725b7', '2027-01-06 10:01:12.712+00');
INSERT INTO public.schemaversion VALUES (3, 'tracks', '4bca43483b5b137834ba344f611f24d4', '2027-01-06 10:01:12.722+00');
INSERT INTO public.sessions VALUES ('00f9dfb3-b560-4266-be9e-4d45815d4dc4', 'a5b25537-feab-4b50-a5f9-1811e8429a81', 'portal', '2027-01-06 22:00:00+00');
INSERT INTO public.sessions VALUES ('c518c9be-71a0-48be-b6f5-8414ffe3d0bf', '75b5f6b5-b275-4ecb-99be-108c40ed615f', 'device', '2037-01-06 10:00:00+00');
INSERT INTO public.sign_in_codes VALUES ('bdc55912-08d9-4d4f-9b05-0c298731bbb5', '\x97e94b83e6afb62fd71b31d86eb717de0a1f8d292f3445a335f4d7d9e584f193', '\xb0429bec34e68eede1bb714fbd26825578a94c79cf5c814aa6cd78d27787b070', NULL, 0, true, '2027-01-06 10:00:00+00');
INSERT INTO public.sign_in_codes VALUES ('984b5328-2b10-4ea7-b0a4-32f34c747e2b', '\x1b19ff7618ce8e8259d24e299d44bea4f86f746381130a81a7a792e5fa36bb91', '\x701084040955284464e6cf33d1cc92f6c3b6f99beb7d0a7fdf800f0085a4acb9', NULL, 0, true, '2027-01-06 10:00:00+00');
INSERT INTO public.signing_key VALUES ('976db48c-357b-4e9d-95f3-0bab1d47d2edc3ac82b9-2f5a-48af-b436-47437aa1d33780a6fb44-3c0e-4846-b4ce-06cc5ec8d665');
INSERT INTO public.users VALUES ('a5b25537-feab-4b50-a5f9-1811e8429a81', '+393470000001', 'Marco', 'Bianchi', '1980-02-03', NULL, NULL, 'operator', NULL, '2027-01-06 10:01:13.20021+00', NULL, NULL);
INSERT INTO public.users VALUES ('75b5f6b5-b275-4ecb-99be-108c40ed615f', '+393470000002', 'Anna', 'Rossi', '1990-05-01', NULL, 'Asma', 'user', '49b6364f-0342-4967-a176-c6cd589cfef0', '2027-01-06 10:00:00+00', NULL, NULL);
SELECT pg_catalog.setval('public.alarms_arrival_seq', 9, true);
ALTER TABLE ONLY public.alarm_events
    ADD CONSTRAINT alarm_events_pkey PRIMARY KEY (alarm_id, id);
ALTER TABLE ONLY public.alarm_positions
    ADD CONSTRAINT alarm_positions_pkey PRIMARY KEY (alarm_id, press, seq);
ALTER TABLE ONLY public.alarm_presses
    ADD CONSTRAINT alarm_presses_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.alarms
    ADD CONSTRAINT alarms_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.console_polls
    ADD CONSTRAINT console_polls_pkey PRIMARY KEY (session_id);
ALTER TABLE ONLY public.database_purpose
    ADD CONSTRAINT database_purpose_pkey PRIMARY KEY (only_row);
ALTER TABLE ONLY public.pagers
    ADD CONSTRAINT pagers_pkey PRIMARY KEY (phone_hash);
ALTER TABLE ONLY public.route_points
    ADD CONSTRAINT route_points_pkey PRIMARY KEY (route_id, seq);
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.schemaversion
    ADD CONSTRAINT schemaversion_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX alarms_by_attention ON public.alarms USING btree (attention_at) WHERE (attention_at IS NOT NULL);
CREATE INDEX alarms_by_end ON public.alarms USING btree (ended_at);
CREATE INDEX alarms_by_user ON public.alarms USING btree (user_id);
CREATE INDEX alarms_to_stand_down ON public.alarms USING btree (created_at) WHERE stand_down_pending;
CREATE INDEX case_reads_by_alarm ON public.case_reads USING btree (alarm_id, operator_id, at);
CREATE UNIQUE INDEX one_device_per_user ON public.sessions USING btree (user_id) WHERE (client = 'device'::text);
CREATE UNIQUE INDEX one_open_alarm_per_user ON public.alarms USING btree (user_id) WHERE (ended_at IS NULL);
CREATE INDEX routes_by_user ON public.routes USING btree (user_id, started_at, id);
CREATE INDEX routes_shared ON public.routes USING btree (shared_until) WHERE (shared_until IS NOT NULL);
CREATE INDEX sessions_by_expiry ON public.sessions USING btree (expires_at);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
CREATE INDEX sign_in_codes_by_phone ON public.sign_in_codes USING btree (phone_hash);
CREATE TRIGGER role_changed AFTER UPDATE OF role ON public.users FOR EACH ROW WHEN ((old.role <> new.role)) EXECUTE FUNCTION public.announce_access_change('id');
CREATE TRIGGER session_ended AFTER DELETE ON public.sessions FOR EACH ROW EXECUTE FUNCTION public.announce_access_change('user_id');
ALTER TABLE ONLY public.alarm_events
    ADD CONSTRAINT alarm_events_alarm_id_fkey FOREIGN KEY (alarm_id) REFERENCES public.alarms(id);
ALTER TABLE ONLY public.alarm_events
    ADD CONSTRAINT alarm_events_by_user_id_fkey FOREIGN KEY (by_user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.alarm_positions
    ADD CONSTRAINT alarm_positions_alarm_id_fkey FOREIGN KEY (alarm_id) REFERENCES public.alarms(id);
ALTER TABLE ONLY public.alarm_presses
    ADD CONSTRAINT alarm_presses_alarm_id_fkey FOREIGN KEY (alarm_id) REFERENCES public.alarms(id);
ALTER TABLE ONLY public.alarm_presses
    ADD CONSTRAINT alarm_presses_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.alarms
    ADD CONSTRAINT alarms_operator_id_fkey FOREIGN KEY (operator_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.alarms
    ADD CONSTRAINT alarms_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.case_reads
    ADD CONSTRAINT case_reads_alarm_id_fkey FOREIGN KEY (alarm_id) REFERENCES public.alarms(id);
ALTER TABLE ONLY public.case_reads
    ADD CONSTRAINT case_reads_operator_id_fkey FOREIGN KEY (operator_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.route_points
    ADD CONSTRAINT route_points_route_id_fkey FOREIGN KEY (route_id) REFERENCES public.routes(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
