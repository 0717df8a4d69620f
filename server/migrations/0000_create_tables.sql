CREATE SEQUENCE "public"."store_revisions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "coupons" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "coupons_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"store_id" text NOT NULL,
	"code" text NOT NULL,
	"description_ar" text NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_announced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "coupons_store_code_unique" UNIQUE("store_id","code")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"key" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "devices_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid NOT NULL,
	"push_token" text,
	"push_platform" text,
	"digest_enabled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_seen_on" date NOT NULL,
	CONSTRAINT "devices_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "watches" (
	"device_key" bigint NOT NULL,
	"price_at_watch" bigint NOT NULL,
	"last_notified_price" bigint NOT NULL,
	"target_price" bigint,
	"created_at" timestamp (3) with time zone NOT NULL,
	"product_id" integer NOT NULL,
	"notify_rise" boolean NOT NULL,
	"is_awaiting_restock" boolean NOT NULL,
	CONSTRAINT "watches_device_key_product_id_pk" PRIMARY KEY("device_key","product_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"type" text NOT NULL,
	"screen" text,
	"product_id" text
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alerts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"device_key" bigint NOT NULL,
	"product_id" integer NOT NULL,
	"date" date NOT NULL,
	"old_price" bigint NOT NULL,
	"new_price" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"is_lowest" boolean NOT NULL,
	"push_status" text NOT NULL,
	CONSTRAINT "alerts_daily_unique" UNIQUE("device_key","product_id","date")
);
--> statement-breakpoint
CREATE TABLE "broadcasts" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "broadcasts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"coupon_id" integer,
	"product_id" integer,
	"old_price" bigint,
	"new_price" bigint,
	"other_deal_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "digest_pushes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "digest_pushes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"device_key" bigint NOT NULL,
	"broadcast_id" integer NOT NULL,
	"push_status" text DEFAULT 'pending' NOT NULL,
	CONSTRAINT "digest_pushes_device_unique" UNIQUE("device_key","broadcast_id")
);
--> statement-breakpoint
CREATE TABLE "price_intervals" (
	"price" bigint NOT NULL,
	"product_id" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	CONSTRAINT "price_intervals_product_id_start_date_pk" PRIMARY KEY("product_id","start_date")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "products_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"store_id" text NOT NULL,
	"external_id" text NOT NULL,
	"title" text NOT NULL,
	"image_urls" text[] NOT NULL,
	"buy_url" text NOT NULL,
	"gtin" text,
	"category_id" text NOT NULL,
	"advertised_price" bigint,
	"in_stock" boolean NOT NULL,
	"fingerprint" text NOT NULL,
	"is_available" boolean DEFAULT true NOT NULL,
	"is_superseded" boolean DEFAULT false NOT NULL,
	"deferred_price" bigint,
	"deferred_on" date,
	"first_seen_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"current_price" bigint NOT NULL,
	"previous_price" bigint,
	"reference_price" bigint,
	"lowest_price" bigint NOT NULL,
	"highest_price" bigint NOT NULL,
	"discount_pct" smallint NOT NULL,
	"real_discount_pct" smallint NOT NULL,
	"discount_status" text,
	"is_lowest" boolean NOT NULL,
	"next_threshold_on" date,
	"first_seen_on" date NOT NULL,
	"deal_started_on" date,
	"last_drop_on" date,
	"newest_on" date NOT NULL,
	"last_interval_starts_on" date,
	"recent_price_steps" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_documents" (
	"id" integer PRIMARY KEY NOT NULL,
	"word_count" smallint NOT NULL,
	"discount_pct" smallint NOT NULL,
	"current_price" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"newest_on" date NOT NULL,
	"is_available" boolean NOT NULL,
	"in_stock" boolean NOT NULL,
	"store_id" text NOT NULL,
	"category_id" text NOT NULL,
	"discount_status" text,
	"lexemes" "tsvector" NOT NULL,
	"is_one_word" boolean GENERATED ALWAYS AS (word_count = 1) STORED,
	"price_digit_count" smallint GENERATED ALWAYS AS (length(current_price::text)) STORED
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text NOT NULL,
	"store_id" text NOT NULL,
	CONSTRAINT "search_words_word_store_id_pk" PRIMARY KEY("word","store_id")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"store_id" text NOT NULL,
	"date" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone NOT NULL,
	"failure_message" text,
	"row_count" integer DEFAULT 0 NOT NULL,
	"imported_count" integer DEFAULT 0 NOT NULL,
	"rejected_count" integer DEFAULT 0 NOT NULL,
	"deferred_count" integer DEFAULT 0 NOT NULL,
	"unavailable_count" integer DEFAULT 0 NOT NULL,
	"alert_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "market_currency" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "market_currency_single_row" CHECK ("market_currency"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"logo_url" text,
	"feed_url" text,
	"encoding" text DEFAULT 'utf-8' NOT NULL,
	"default_category_id" text,
	"is_affiliate" boolean DEFAULT false NOT NULL,
	"is_enabled" boolean DEFAULT true NOT NULL,
	"last_imported_at" timestamp (3) with time zone,
	"revision" bigint DEFAULT nextval('store_revisions') NOT NULL
);
--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcasts" ADD CONSTRAINT "broadcasts_coupon_id_coupons_id_fk" FOREIGN KEY ("coupon_id") REFERENCES "public"."coupons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcasts" ADD CONSTRAINT "broadcasts_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digest_pushes" ADD CONSTRAINT "digest_pushes_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digest_pushes" ADD CONSTRAINT "digest_pushes_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_intervals" ADD CONSTRAINT "price_intervals_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_documents" ADD CONSTRAINT "search_documents_id_products_id_fk" FOREIGN KEY ("id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "devices_push_token_index" ON "devices" USING btree ("push_token") WHERE "devices"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "watches_product_index" ON "watches" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "events_time_index" ON "events" USING btree ("occurred_at");--> statement-breakpoint
CREATE INDEX "alerts_pending_index" ON "alerts" USING btree ("id") WHERE "alerts"."push_status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "broadcasts_daily_index" ON "broadcasts" USING btree ("kind","date") WHERE "broadcasts"."kind" <> 'coupon';--> statement-breakpoint
CREATE INDEX "broadcasts_time_index" ON "broadcasts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "digest_pushes_broadcast_index" ON "digest_pushes" USING btree ("broadcast_id");--> statement-breakpoint
CREATE INDEX "digest_pushes_pending_index" ON "digest_pushes" USING btree ("id") WHERE "digest_pushes"."push_status" = 'pending';--> statement-breakpoint
CREATE INDEX "products_external_id_index" ON "products" USING btree ("store_id" text_pattern_ops,"external_id" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "products_gtin_index" ON "products" USING btree ("gtin") WHERE "products"."gtin" is not null;--> statement-breakpoint
CREATE INDEX "deals_newest_index" ON "products" USING btree ("newest_on" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id","category_id","discount_status") WHERE "products"."is_available" and "products"."discount_pct" >= 1;--> statement-breakpoint
CREATE INDEX "deals_discount_index" ON "products" USING btree ("discount_pct" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id","category_id","discount_status") WHERE "products"."is_available" and "products"."discount_pct" >= 1;--> statement-breakpoint
CREATE INDEX "deals_price_asc_index" ON "products" USING btree ("current_price","updated_at" DESC NULLS FIRST,"id","category_id","discount_status") WHERE "products"."is_available" and "products"."discount_pct" >= 1;--> statement-breakpoint
CREATE INDEX "deals_price_desc_index" ON "products" USING btree ("current_price" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id","category_id","discount_status") WHERE "products"."is_available" and "products"."discount_pct" >= 1;--> statement-breakpoint
CREATE INDEX "search_documents_lexemes_index" ON "search_documents" USING gin ("lexemes") WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "search_category_index" ON "search_documents" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "search_relevance_index" ON "search_documents" USING btree ("is_one_word" DESC NULLS FIRST,"in_stock" DESC NULLS FIRST,"price_digit_count" DESC NULLS FIRST,"word_count","discount_pct" DESC NULLS FIRST,"id");--> statement-breakpoint
CREATE INDEX "search_newest_index" ON "search_documents" USING btree ("newest_on" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id");--> statement-breakpoint
CREATE INDEX "search_discount_index" ON "search_documents" USING btree ("discount_pct" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id");--> statement-breakpoint
CREATE INDEX "search_price_asc_index" ON "search_documents" USING btree ("current_price","updated_at" DESC NULLS FIRST,"id");--> statement-breakpoint
CREATE INDEX "search_price_desc_index" ON "search_documents" USING btree ("current_price" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id");--> statement-breakpoint
CREATE INDEX "imports_store_index" ON "imports" USING btree ("store_id","id");