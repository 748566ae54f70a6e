CREATE TYPE "public"."identity_provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('fr', 'en');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('player', 'operator');--> statement-breakpoint
CREATE TYPE "public"."league_type" AS ENUM('private', 'partner');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('member', 'owner', 'manager');--> statement-breakpoint
CREATE TYPE "public"."token_kind" AS ENUM('bonus', 'malus');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('harassment', 'hate', 'inappropriate', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_resolution" AS ENUM('dismiss', 'remove_content', 'suspend_account');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('men', 'women');--> statement-breakpoint
CREATE TYPE "public"."jersey" AS ENUM('gc', 'points', 'kom', 'youth');--> statement-breakpoint
CREATE TYPE "public"."stage_status" AS ENUM('open', 'locked', 'scored', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."stage_type" AS ENUM('flat', 'hilly', 'mountain', 'time_trial', 'team_time_trial');--> statement-breakpoint
CREATE TYPE "public"."result_status" AS ENUM('finished', 'dnf', 'dns', 'otl', 'dsq');--> statement-breakpoint
CREATE TYPE "public"."badge_code" AS ENUM('first_winner', 'top_ten_streak', 'perfect_joker', 'hat_trick', 'three_leagues', 'every_stage', 'sprinter', 'climber', 'time_trialist', 'team_winner', 'comeback', 'jersey_collector');--> statement-breakpoint
CREATE TABLE "counters" (
	"name" text PRIMARY KEY NOT NULL,
	"value" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" "identity_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"apple_refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"player_key" integer,
	"email" text,
	"pseudo" text,
	"pseudo_key" text,
	"avatar_image_id" uuid,
	"locale" "locale" NOT NULL,
	"role" "role" DEFAULT 'player' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	CONSTRAINT "profiles_player_key_unique" UNIQUE("player_key"),
	CONSTRAINT "profiles_email_unique" UNIQUE("email"),
	CONSTRAINT "profiles_pseudo_key_unique" UNIQUE("pseudo_key")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"ip_address" text NOT NULL,
	"locale" "locale" NOT NULL,
	"code_hash" text,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_revisions" (
	"league_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"league_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"revision" integer NOT NULL,
	"author_key" integer,
	"text" text,
	"stage_id" uuid,
	"recap" jsonb,
	"reaction_counts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"message_id" uuid NOT NULL,
	"player_key" integer NOT NULL,
	"emoji" text NOT NULL,
	CONSTRAINT "reactions_message_id_player_key_emoji_pk" PRIMARY KEY("message_id","player_key","emoji")
);
--> statement-breakpoint
CREATE TABLE "read_markers" (
	"league_id" uuid NOT NULL,
	"player_key" integer NOT NULL,
	"read_number" integer DEFAULT 0 NOT NULL,
	"notified_number" integer DEFAULT 0 NOT NULL,
	"notified_at" timestamp (3) with time zone,
	CONSTRAINT "read_markers_league_id_player_key_pk" PRIMARY KEY("league_id","player_key")
);
--> statement-breakpoint
CREATE TABLE "stage_recaps" (
	"stage_id" uuid PRIMARY KEY NOT NULL,
	"winner_names" text[] NOT NULL,
	"is_provisional" boolean NOT NULL,
	"results_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "failed_invite_attempts" (
	"player_key" integer NOT NULL,
	"attempted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_members" (
	"league_id" uuid NOT NULL,
	"player_key" integer NOT NULL,
	CONSTRAINT "former_members_league_id_player_key_pk" PRIMARY KEY("league_id","player_key")
);
--> statement-breakpoint
CREATE TABLE "league_bans" (
	"league_id" uuid NOT NULL,
	"player_key" integer NOT NULL,
	"banned_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "league_bans_league_id_player_key_pk" PRIMARY KEY("league_id","player_key")
);
--> statement-breakpoint
CREATE TABLE "leagues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "league_type" NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"description" text,
	"logo_image_id" uuid,
	"member_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "leagues_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"league_id" uuid NOT NULL,
	"player_key" integer NOT NULL,
	"role" "member_role" DEFAULT 'member' NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"join_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "memberships_join_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"has_rejoined" boolean DEFAULT false NOT NULL,
	CONSTRAINT "memberships_league_id_player_key_pk" PRIMARY KEY("league_id","player_key")
);
--> statement-breakpoint
CREATE TABLE "partner_pick_counts" (
	"league_id" uuid NOT NULL,
	"stage_id" uuid NOT NULL,
	"count_by_selection" jsonb NOT NULL,
	CONSTRAINT "partner_pick_counts_league_id_stage_id_pk" PRIMARY KEY("league_id","stage_id")
);
--> statement-breakpoint
CREATE TABLE "partner_race_summaries" (
	"league_id" uuid NOT NULL,
	"race_id" uuid NOT NULL,
	"medians" jsonb NOT NULL,
	"last_join_number" integer NOT NULL,
	CONSTRAINT "partner_race_summaries_league_id_race_id_pk" PRIMARY KEY("league_id","race_id")
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"league_id" uuid NOT NULL,
	"race_id" uuid NOT NULL,
	"stage_id" uuid NOT NULL,
	"kind" "token_kind" NOT NULL,
	"owner_key" integer,
	"target_key" integer,
	"used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_key" integer NOT NULL,
	"blocked_key" integer NOT NULL,
	CONSTRAINT "blocks_blocker_key_blocked_key_pk" PRIMARY KEY("blocker_key","blocked_key")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "reports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"reporter_key" integer,
	"message_id" uuid,
	"user_id" uuid,
	"league_id" uuid,
	"target_id" uuid GENERATED ALWAYS AS (coalesce(message_id, user_id, league_id)) STORED NOT NULL,
	"reason" "report_reason" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolution" "report_resolution",
	"resolved_at" timestamp (3) with time zone,
	"operator_id" uuid,
	CONSTRAINT "reports_one_target" CHECK (num_nonnulls(message_id, user_id, league_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "announced_results" (
	"stage_id" uuid PRIMARY KEY NOT NULL,
	"points_by_selection" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "announced_withdrawals" (
	"player_key" integer NOT NULL,
	"race_id" uuid NOT NULL,
	"selection_id" uuid NOT NULL,
	"abandoned_at_stage" integer NOT NULL,
	CONSTRAINT "announced_withdrawals_pk" PRIMARY KEY("player_key","race_id","selection_id","abandoned_at_stage")
);
--> statement-breakpoint
CREATE TABLE "muted_races" (
	"player_key" integer NOT NULL,
	"race_id" uuid NOT NULL,
	CONSTRAINT "muted_races_player_key_race_id_pk" PRIMARY KEY("player_key","race_id")
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"player_key" integer PRIMARY KEY NOT NULL,
	"deadline_reminder" boolean DEFAULT true NOT NULL,
	"chat" boolean DEFAULT true NOT NULL,
	"results" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"player_key" integer PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" "device_platform" NOT NULL,
	CONSTRAINT "push_devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "reminded_stages" (
	"stage_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jersey_picks" (
	"player_key" integer NOT NULL,
	"race_id" uuid NOT NULL,
	"jersey" "jersey" NOT NULL,
	"rider_id" uuid NOT NULL,
	CONSTRAINT "jersey_picks_player_key_race_id_jersey_pk" PRIMARY KEY("player_key","race_id","jersey")
);
--> statement-breakpoint
CREATE TABLE "jokers" (
	"player_key" integer NOT NULL,
	"race_id" uuid NOT NULL,
	"stage_id" uuid NOT NULL,
	CONSTRAINT "jokers_player_key_race_id_pk" PRIMARY KEY("player_key","race_id")
);
--> statement-breakpoint
CREATE TABLE "picks" (
	"player_key" integer NOT NULL,
	"stage_id" uuid NOT NULL,
	"rider_id" uuid,
	"team_id" uuid,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "picks_player_key_stage_id_pk" PRIMARY KEY("player_key","stage_id"),
	CONSTRAINT "picks_one_selection" CHECK (num_nonnulls(rider_id, team_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "races" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"category" "category" NOT NULL,
	"year" integer NOT NULL,
	"jerseys" "jersey"[] NOT NULL,
	"jersey_colors" jsonb NOT NULL,
	"result_version" integer DEFAULT 0 NOT NULL,
	"result_changed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "riders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" "category" NOT NULL,
	"name" text NOT NULL,
	"surname" text NOT NULL,
	"name_key" text NOT NULL,
	"aliases" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"nationality" text,
	"team_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"race_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"date" date NOT NULL,
	"type" "stage_type" NOT NULL,
	"distance_km" double precision NOT NULL,
	"start_town" text,
	"finish_town" text,
	"deadline" timestamp (3) with time zone NOT NULL,
	"status" "stage_status" DEFAULT 'open' NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	CONSTRAINT "stages_race_id_number_unique" UNIQUE("race_id","number"),
	CONSTRAINT "stages_id_race_id_unique" UNIQUE("id","race_id")
);
--> statement-breakpoint
CREATE TABLE "start_entries" (
	"race_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"bib" integer NOT NULL,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	"manual_abandon_stage" integer,
	"result_abandon_stage" integer,
	"abandoned_at_stage" integer GENERATED ALWAYS AS (least(manual_abandon_stage, result_abandon_stage)) STORED,
	CONSTRAINT "start_entries_race_id_rider_id_pk" PRIMARY KEY("race_id","rider_id")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" "category" NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"color" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_records" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_records_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"race_id" uuid NOT NULL,
	"stage_id" uuid,
	"operator_id" uuid,
	"change" jsonb NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jersey_winners" (
	"race_id" uuid NOT NULL,
	"jersey" "jersey" NOT NULL,
	"rider_id" uuid NOT NULL,
	CONSTRAINT "jersey_winners_race_id_jersey_pk" PRIMARY KEY("race_id","jersey")
);
--> statement-breakpoint
CREATE TABLE "stage_publications" (
	"stage_id" uuid PRIMARY KEY NOT NULL,
	"is_provisional" boolean NOT NULL,
	"first_published_at" timestamp (3) with time zone NOT NULL,
	"corrected_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "stage_results" (
	"stage_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"position" integer,
	"status" "result_status" NOT NULL,
	CONSTRAINT "stage_results_stage_id_rider_id_pk" PRIMARY KEY("stage_id","rider_id")
);
--> statement-breakpoint
CREATE TABLE "entry_blocks" (
	"ranking_id" integer NOT NULL,
	"block_index" integer NOT NULL,
	"player_keys" "bytea" NOT NULL,
	"ranks" "bytea" NOT NULL,
	"points" "bytea" NOT NULL,
	"exact_winner_counts" "bytea" NOT NULL,
	"previous_ranks" "bytea",
	"previous_points" "bytea",
	"previous_exact_winner_counts" "bytea",
	CONSTRAINT "entry_blocks_ranking_id_block_index_pk" PRIMARY KEY("ranking_id","block_index")
);
--> statement-breakpoint
CREATE TABLE "race_scorings" (
	"race_id" uuid PRIMARY KEY NOT NULL,
	"scored_version" integer DEFAULT 0 NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"jersey_winners" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"failed_at" timestamp (3) with time zone,
	"failure_message" text
);
--> statement-breakpoint
CREATE TABLE "rank_blocks" (
	"ranking_id" integer NOT NULL,
	"block_index" integer NOT NULL,
	"player_keys" "bytea" NOT NULL,
	CONSTRAINT "rank_blocks_ranking_id_block_index_pk" PRIMARY KEY("ranking_id","block_index")
);
--> statement-breakpoint
CREATE TABLE "rankings" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "rankings_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"season" integer NOT NULL,
	"race_id" uuid,
	"league_id" uuid,
	"entry_count" integer NOT NULL,
	"last_player_key" integer NOT NULL,
	"default_points" integer NOT NULL,
	"scored_stage_count" integer NOT NULL,
	"last_stage_number" integer,
	"last_stage_deadline" timestamp (3) with time zone,
	CONSTRAINT "rankings_scope_unique" UNIQUE NULLS NOT DISTINCT("league_id","season","race_id")
);
--> statement-breakpoint
CREATE TABLE "selection_scores" (
	"stage_id" uuid NOT NULL,
	"selection_id" uuid NOT NULL,
	"position" integer,
	"status" "result_status" NOT NULL,
	"points" integer NOT NULL,
	CONSTRAINT "selection_scores_stage_id_selection_id_pk" PRIMARY KEY("stage_id","selection_id")
);
--> statement-breakpoint
CREATE TABLE "locked_pick_counts" (
	"stage_id" uuid PRIMARY KEY NOT NULL,
	"count_by_selection" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "partner_honours" (
	"league_id" uuid NOT NULL,
	"race_id" uuid NOT NULL,
	"honours" jsonb NOT NULL,
	CONSTRAINT "partner_honours_league_id_race_id_pk" PRIMARY KEY("league_id","race_id")
);
--> statement-breakpoint
CREATE TABLE "player_badges" (
	"player_key" integer NOT NULL,
	"code" "badge_code" NOT NULL,
	"race_id" uuid,
	"unlocked_at" timestamp (3) with time zone NOT NULL,
	"is_celebrated" boolean DEFAULT false NOT NULL,
	CONSTRAINT "player_badges_player_key_code_pk" PRIMARY KEY("player_key","code")
);
--> statement-breakpoint
CREATE TABLE "stage_aggregates" (
	"stage_id" uuid PRIMARY KEY NOT NULL,
	"count_by_selection" jsonb NOT NULL,
	"pick_count" integer NOT NULL,
	"total_points" integer NOT NULL,
	"exact_winner_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"worker_id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_avatar_image_id_images_id_fk" FOREIGN KEY ("avatar_image_id") REFERENCES "public"."images"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_revisions" ADD CONSTRAINT "chat_revisions_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_key_profiles_player_key_fk" FOREIGN KEY ("author_key") REFERENCES "public"."profiles"("player_key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_recaps" ADD CONSTRAINT "stage_recaps_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "failed_invite_attempts" ADD CONSTRAINT "failed_invite_attempts_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_bans" ADD CONSTRAINT "league_bans_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_bans" ADD CONSTRAINT "league_bans_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leagues" ADD CONSTRAINT "leagues_logo_image_id_images_id_fk" FOREIGN KEY ("logo_image_id") REFERENCES "public"."images"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_pick_counts" ADD CONSTRAINT "partner_pick_counts_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_pick_counts" ADD CONSTRAINT "partner_pick_counts_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_race_summaries" ADD CONSTRAINT "partner_race_summaries_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_race_summaries" ADD CONSTRAINT "partner_race_summaries_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_owner_key_profiles_player_key_fk" FOREIGN KEY ("owner_key") REFERENCES "public"."profiles"("player_key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_target_key_profiles_player_key_fk" FOREIGN KEY ("target_key") REFERENCES "public"."profiles"("player_key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_stage_fk" FOREIGN KEY ("stage_id","race_id") REFERENCES "public"."stages"("id","race_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_key_profiles_player_key_fk" FOREIGN KEY ("blocker_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_key_profiles_player_key_fk" FOREIGN KEY ("blocked_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_key_profiles_player_key_fk" FOREIGN KEY ("reporter_key") REFERENCES "public"."profiles"("player_key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_operator_id_profiles_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announced_results" ADD CONSTRAINT "announced_results_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announced_withdrawals" ADD CONSTRAINT "announced_withdrawals_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announced_withdrawals" ADD CONSTRAINT "announced_withdrawals_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_races" ADD CONSTRAINT "muted_races_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_races" ADD CONSTRAINT "muted_races_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminded_stages" ADD CONSTRAINT "reminded_stages_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jersey_picks" ADD CONSTRAINT "jersey_picks_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jersey_picks" ADD CONSTRAINT "jersey_picks_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jokers" ADD CONSTRAINT "jokers_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jokers" ADD CONSTRAINT "jokers_stage_fk" FOREIGN KEY ("stage_id","race_id") REFERENCES "public"."stages"("id","race_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "picks" ADD CONSTRAINT "picks_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "picks" ADD CONSTRAINT "picks_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "riders" ADD CONSTRAINT "riders_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stages" ADD CONSTRAINT "stages_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "start_entries" ADD CONSTRAINT "start_entries_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "start_entries" ADD CONSTRAINT "start_entries_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "start_entries" ADD CONSTRAINT "start_entries_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_records" ADD CONSTRAINT "audit_records_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_records" ADD CONSTRAINT "audit_records_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_records" ADD CONSTRAINT "audit_records_operator_id_profiles_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jersey_winners" ADD CONSTRAINT "jersey_winners_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jersey_winners" ADD CONSTRAINT "jersey_winners_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_publications" ADD CONSTRAINT "stage_publications_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_results" ADD CONSTRAINT "stage_results_stage_id_stage_publications_stage_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stage_publications"("stage_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_results" ADD CONSTRAINT "stage_results_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_blocks" ADD CONSTRAINT "entry_blocks_ranking_id_rankings_id_fk" FOREIGN KEY ("ranking_id") REFERENCES "public"."rankings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "race_scorings" ADD CONSTRAINT "race_scorings_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rank_blocks" ADD CONSTRAINT "rank_blocks_ranking_id_rankings_id_fk" FOREIGN KEY ("ranking_id") REFERENCES "public"."rankings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rankings" ADD CONSTRAINT "rankings_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rankings" ADD CONSTRAINT "rankings_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "selection_scores" ADD CONSTRAINT "selection_scores_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locked_pick_counts" ADD CONSTRAINT "locked_pick_counts_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_honours" ADD CONSTRAINT "partner_honours_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_honours" ADD CONSTRAINT "partner_honours_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_badges" ADD CONSTRAINT "player_badges_player_key_profiles_player_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."profiles"("player_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_badges" ADD CONSTRAINT "player_badges_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_aggregates" ADD CONSTRAINT "stage_aggregates_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "profiles_avatar_image_id_index" ON "profiles" USING btree ("avatar_image_id");--> statement-breakpoint
CREATE INDEX "profiles_pseudo_prefix_index" ON "profiles" USING btree ("pseudo_key" collate "C");--> statement-breakpoint
CREATE INDEX "profiles_suspended_index" ON "profiles" USING btree ("player_key") WHERE suspended_at is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_created_at_index" ON "sign_in_codes" USING btree ("email","created_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_ip_address_created_at_index" ON "sign_in_codes" USING btree ("ip_address","created_at");--> statement-breakpoint
CREATE INDEX "messages_league_id_sequence_number_index" ON "messages" USING btree ("league_id","sequence_number");--> statement-breakpoint
CREATE INDEX "messages_league_id_revision_index" ON "messages" USING btree ("league_id","revision");--> statement-breakpoint
CREATE INDEX "messages_author_index" ON "messages" USING btree ("author_key","created_at") WHERE author_key is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_recap_index" ON "messages" USING btree ("stage_id","league_id");--> statement-breakpoint
CREATE INDEX "reactions_player_key_index" ON "reactions" USING btree ("player_key");--> statement-breakpoint
CREATE INDEX "read_markers_player_key_index" ON "read_markers" USING btree ("player_key");--> statement-breakpoint
CREATE INDEX "failed_invite_attempts_player_key_index" ON "failed_invite_attempts" USING btree ("player_key");--> statement-breakpoint
CREATE INDEX "former_members_player_key_index" ON "former_members" USING btree ("player_key");--> statement-breakpoint
CREATE INDEX "league_bans_player_key_index" ON "league_bans" USING btree ("player_key");--> statement-breakpoint
CREATE INDEX "leagues_type_index" ON "leagues" USING btree ("type");--> statement-breakpoint
CREATE INDEX "leagues_logo_image_id_index" ON "leagues" USING btree ("logo_image_id");--> statement-breakpoint
CREATE INDEX "memberships_player_key_index" ON "memberships" USING btree ("player_key");--> statement-breakpoint
CREATE INDEX "memberships_league_id_join_number_index" ON "memberships" USING btree ("league_id","join_number");--> statement-breakpoint
CREATE INDEX "memberships_administrator_index" ON "memberships" USING btree ("league_id") WHERE role <> 'member';--> statement-breakpoint
CREATE INDEX "tokens_league_id_race_id_index" ON "tokens" USING btree ("league_id","race_id");--> statement-breakpoint
CREATE INDEX "tokens_stage_id_index" ON "tokens" USING btree ("stage_id");--> statement-breakpoint
CREATE INDEX "tokens_owner_key_race_id_index" ON "tokens" USING btree ("owner_key","race_id");--> statement-breakpoint
CREATE INDEX "tokens_target_key_league_id_index" ON "tokens" USING btree ("target_key","league_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_key_index" ON "blocks" USING btree ("blocked_key");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_index" ON "reports" USING btree ("target_id","reporter_key") WHERE resolution is null;--> statement-breakpoint
CREATE INDEX "reports_reporter_key_created_at_index" ON "reports" USING btree ("reporter_key","created_at");--> statement-breakpoint
CREATE INDEX "reports_message_id_index" ON "reports" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "reports_user_id_index" ON "reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_league_id_index" ON "reports" USING btree ("league_id");--> statement-breakpoint
CREATE INDEX "reports_operator_id_index" ON "reports" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "announced_withdrawals_race_id_selection_id_index" ON "announced_withdrawals" USING btree ("race_id","selection_id");--> statement-breakpoint
CREATE INDEX "muted_races_race_id_index" ON "muted_races" USING btree ("race_id");--> statement-breakpoint
CREATE INDEX "push_devices_session_id_index" ON "push_devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "jersey_picks_race_id_rider_id_jersey_index" ON "jersey_picks" USING btree ("race_id","rider_id","jersey");--> statement-breakpoint
CREATE INDEX "jokers_stage_id_index" ON "jokers" USING btree ("stage_id");--> statement-breakpoint
CREATE INDEX "picks_selection_index" ON "picks" USING btree ("stage_id","rider_id","team_id","player_key");--> statement-breakpoint
CREATE INDEX "riders_team_id_index" ON "riders" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "start_entries_rider_id_index" ON "start_entries" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "audit_records_race_id_index" ON "audit_records" USING btree ("race_id");--> statement-breakpoint
CREATE INDEX "stage_results_rider_id_index" ON "stage_results" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "selection_scores_selection_id_index" ON "selection_scores" USING btree ("selection_id");--> statement-breakpoint
CREATE INDEX "player_badges_race_id_player_key_index" ON "player_badges" USING btree ("race_id","player_key");