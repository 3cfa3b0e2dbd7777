CREATE TABLE "accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"subject" text NOT NULL,
	"name" text NOT NULL,
	"count" integer NOT NULL,
	"ends_at" bigint NOT NULL,
	CONSTRAINT "rate_limits_subject_name_pk" PRIMARY KEY("subject","name")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" text NOT NULL,
	"salt" text NOT NULL,
	"token_hash" text NOT NULL,
	"token_expires_at" bigint NOT NULL,
	"refresh_hash" text NOT NULL,
	"previous_refresh_hash" text NOT NULL,
	"expires_at" bigint NOT NULL,
	"push_token" text,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_calls" (
	"account_id" text NOT NULL,
	"client_id" text NOT NULL,
	"started_at" bigint NOT NULL,
	"ended_at" bigint,
	"result" text NOT NULL,
	CONSTRAINT "support_calls_account_id_client_id_pk" PRIMARY KEY("account_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" text PRIMARY KEY NOT NULL,
	"recipient_id" text NOT NULL,
	"person_id" text,
	"content" jsonb NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"is_read" boolean NOT NULL,
	"queued_at" bigint NOT NULL,
	"next_attempt_at" bigint,
	"attempt_count" integer NOT NULL,
	"was_sent" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "care_links" (
	"id" text PRIMARY KEY NOT NULL,
	"patient_id" text NOT NULL,
	"caretaker_id" text NOT NULL,
	"can_record" boolean NOT NULL,
	"status" text NOT NULL,
	"created_at" bigint NOT NULL,
	"revoked_at" bigint,
	CONSTRAINT "care_links_two_people" CHECK ("care_links"."patient_id" <> "care_links"."caretaker_id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"patient_id" text NOT NULL,
	"created_at" bigint NOT NULL,
	"expires_at" bigint NOT NULL,
	"used_by" text
);
--> statement-breakpoint
CREATE TABLE "doses" (
	"patient_id" text NOT NULL,
	"id" text NOT NULL,
	"medicine_id" text NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"strength" text,
	"unit" text NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"local_date" date NOT NULL,
	"time_zone" text NOT NULL,
	"scheduled_at" bigint NOT NULL,
	"grace_ends_at" bigint NOT NULL,
	"state" text NOT NULL,
	"missed_at" bigint NOT NULL,
	"recorded_at" bigint,
	"recorded_by" jsonb,
	"taken_at" bigint,
	"taken_amount" numeric(14, 2),
	"deducted" numeric(14, 2) NOT NULL,
	"alerted" boolean NOT NULL,
	"actions" jsonb NOT NULL,
	CONSTRAINT "doses_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"patient_id" text NOT NULL,
	"client_id" text NOT NULL,
	"received_at" bigint NOT NULL,
	"dose_id" text,
	"action" jsonb,
	"caretaker_id" text,
	CONSTRAINT "receipts_patient_id_client_id_pk" PRIMARY KEY("patient_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "medicines" (
	"patient_id" text NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"strength" text,
	"unit" text NOT NULL,
	"form" text NOT NULL,
	"instructions" text,
	"schedule" jsonb NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"refill_threshold_days" integer NOT NULL,
	"status" text NOT NULL,
	"pause" jsonb,
	"stock_qty" numeric(14, 2) NOT NULL,
	"counted_at" bigint NOT NULL,
	"recent_refills" jsonb NOT NULL,
	"badge" integer NOT NULL,
	"slots" jsonb NOT NULL,
	"day_shift" integer NOT NULL,
	"active_from" date NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "medicines_patient_id_id_pk" PRIMARY KEY("patient_id","id"),
	CONSTRAINT "medicines_stock_not_negative" CHECK ("medicines"."stock_qty" >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_changes" (
	"patient_id" text NOT NULL,
	"medicine_id" text NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stock_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"delta" numeric(14, 2) NOT NULL,
	"reason" text NOT NULL,
	"at" bigint NOT NULL,
	CONSTRAINT "stock_changes_patient_id_medicine_id_id_pk" PRIMARY KEY("patient_id","medicine_id","id")
);
--> statement-breakpoint
CREATE TABLE "patients" (
	"id" text PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"time_zone" text NOT NULL,
	"grace_minutes" integer NOT NULL,
	"notifications_enabled" boolean NOT NULL,
	"repeat_reminders" boolean NOT NULL,
	"hide_medicine_names" boolean NOT NULL,
	"language" text NOT NULL,
	"uses_24_hour_clock" boolean NOT NULL,
	"created_at" bigint NOT NULL,
	"generated_through" date NOT NULL,
	"generate_at" bigint NOT NULL,
	"notice_at" bigint NOT NULL,
	"revision" integer NOT NULL,
	"synced_at" bigint NOT NULL,
	"synced_revision" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_calls" ADD CONSTRAINT "support_calls_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_recipient_id_patients_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."patients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_person_id_patients_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."patients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_links" ADD CONSTRAINT "care_links_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_links" ADD CONSTRAINT "care_links_caretaker_id_patients_id_fk" FOREIGN KEY ("caretaker_id") REFERENCES "public"."patients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_patients_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."patients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doses" ADD CONSTRAINT "doses_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_caretaker_id_patients_id_fk" FOREIGN KEY ("caretaker_id") REFERENCES "public"."patients"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicines" ADD CONSTRAINT "medicines_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_changes" ADD CONSTRAINT "stock_changes_medicine_fk" FOREIGN KEY ("patient_id","medicine_id") REFERENCES "public"."medicines"("patient_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_id_accounts_id_fk" FOREIGN KEY ("id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rate_limits_by_end" ON "rate_limits" USING btree ("ends_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_by_token" ON "sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_by_refresh" ON "sessions" USING btree ("refresh_hash");--> statement-breakpoint
CREATE INDEX "sessions_by_previous_refresh" ON "sessions" USING btree ("previous_refresh_hash");--> statement-breakpoint
CREATE INDEX "sessions_by_account" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_by_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_by_push_token" ON "sessions" USING hash ("push_token") WHERE "sessions"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_expiry" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "alerts_by_recipient" ON "alerts" USING btree ("recipient_id","updated_at");--> statement-breakpoint
CREATE INDEX "alerts_unread" ON "alerts" USING btree ("recipient_id") WHERE not "alerts"."is_read";--> statement-breakpoint
CREATE INDEX "alerts_by_person" ON "alerts" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "alerts_by_age" ON "alerts" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "alerts_queued" ON "alerts" USING btree ((content->>'kind' <> 'missedDoses'),"next_attempt_at") WHERE "alerts"."next_attempt_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "care_links_one_active" ON "care_links" USING btree ("patient_id","caretaker_id") WHERE "care_links"."status" = 'active';--> statement-breakpoint
CREATE INDEX "care_links_by_patient" ON "care_links" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "care_links_by_caretaker" ON "care_links" USING btree ("caretaker_id");--> statement-breakpoint
CREATE INDEX "invites_by_patient" ON "invites" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "invites_by_user" ON "invites" USING btree ("used_by");--> statement-breakpoint
CREATE INDEX "invites_by_expiry" ON "invites" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "doses_by_date" ON "doses" USING btree ("patient_id","local_date");--> statement-breakpoint
CREATE INDEX "doses_pending" ON "doses" USING btree ("missed_at","patient_id") WHERE "doses"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "doses_pending_by_patient" ON "doses" USING btree ("patient_id","missed_at") WHERE "doses"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "doses_last_events" ON "doses" USING btree ("patient_id",coalesce(recorded_at, missed_at)) WHERE "doses"."state" <> 'pending';--> statement-breakpoint
CREATE INDEX "doses_last_taken" ON "doses" USING btree ("patient_id","medicine_id","taken_at") WHERE "doses"."state" = 'taken';--> statement-breakpoint
CREATE INDEX "receipts_by_caretaker" ON "receipts" USING btree ("caretaker_id") WHERE "receipts"."caretaker_id" is not null;--> statement-breakpoint
CREATE INDEX "patients_by_generation" ON "patients" USING btree ("generate_at");--> statement-breakpoint
CREATE INDEX "patients_by_notice" ON "patients" USING btree ("notice_at");