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
	"lexemes" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text NOT NULL,
	"store_id" text NOT NULL,
	CONSTRAINT "search_words_word_store_id_pk" PRIMARY KEY("word","store_id")
);
--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcasts" ADD CONSTRAINT "broadcasts_coupon_id_coupons_id_fk" FOREIGN KEY ("coupon_id") REFERENCES "public"."coupons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcasts" ADD CONSTRAINT "broadcasts_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digest_pushes" ADD CONSTRAINT "digest_pushes_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digest_pushes" ADD CONSTRAINT "digest_pushes_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_documents" ADD CONSTRAINT "search_documents_id_products_id_fk" FOREIGN KEY ("id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "devices_push_token_index" ON "devices" USING btree ("push_token") WHERE "devices"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "watches_product_index" ON "watches" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "events_time_index" ON "events" USING btree ("occurred_at");--> statement-breakpoint
CREATE INDEX "alerts_pending_index" ON "alerts" USING btree ("id") WHERE "alerts"."push_status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "broadcasts_daily_index" ON "broadcasts" USING btree ("kind","date") WHERE "broadcasts"."kind" <> 'coupon';--> statement-breakpoint
CREATE INDEX "broadcasts_time_index" ON "broadcasts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "digest_pushes_broadcast_index" ON "digest_pushes" USING btree ("broadcast_id");--> statement-breakpoint
CREATE INDEX "digest_pushes_pending_index" ON "digest_pushes" USING btree ("id") WHERE "digest_pushes"."push_status" = 'pending';--> statement-breakpoint
CREATE INDEX "search_documents_lexemes_index" ON "search_documents" USING gin ("lexemes") WITH (gin_pending_list_limit=512);--> statement-breakpoint
-- Free space in each page lets the trigger rewrite a row without adding index entries.
ALTER TABLE "search_documents" SET (fillfactor = 90);--> statement-breakpoint
CREATE FUNCTION "copy_products_to_search"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE "search_documents"
	SET ("discount_pct", "current_price", "updated_at", "newest_on", "is_available", "in_stock", "store_id", "category_id", "discount_status")
		= (NEW."discount_pct", NEW."current_price", NEW."updated_at", NEW."newest_on", NEW."is_available", NEW."in_stock", NEW."store_id", NEW."category_id", NEW."discount_status")
	WHERE "id" = NEW."id";
	RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER "products_update_search" AFTER UPDATE ON "products" FOR EACH ROW
WHEN ((OLD."discount_pct", OLD."current_price", OLD."updated_at", OLD."newest_on", OLD."is_available", OLD."in_stock", OLD."store_id", OLD."category_id", OLD."discount_status")
	IS DISTINCT FROM (NEW."discount_pct", NEW."current_price", NEW."updated_at", NEW."newest_on", NEW."is_available", NEW."in_stock", NEW."store_id", NEW."category_id", NEW."discount_status"))
EXECUTE FUNCTION "copy_products_to_search"();
