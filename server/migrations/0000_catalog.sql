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
	"has_full_history" boolean NOT NULL,
	"first_seen_on" date NOT NULL,
	"deal_started_on" date,
	"last_drop_on" date,
	"newest_on" date NOT NULL,
	"last_interval_starts_on" date,
	"recent_price_steps" jsonb NOT NULL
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
	"last_imported_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "price_intervals" ADD CONSTRAINT "price_intervals_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "products_external_id_index" ON "products" USING btree ("store_id","external_id");--> statement-breakpoint
CREATE INDEX "products_gtin_index" ON "products" USING btree ("gtin") WHERE "products"."gtin" is not null;--> statement-breakpoint
CREATE INDEX "deals_newest_index" ON "products" USING btree ("newest_on" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id") WHERE "products"."is_available" and "products"."discount_pct" >= 1;--> statement-breakpoint
CREATE INDEX "deals_discount_index" ON "products" USING btree ("discount_pct" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id") WHERE "products"."is_available" and "products"."discount_pct" >= 1;--> statement-breakpoint
CREATE INDEX "deals_price_asc_index" ON "products" USING btree ("current_price","updated_at" DESC NULLS FIRST,"id") WHERE "products"."is_available" and "products"."discount_pct" >= 1;--> statement-breakpoint
CREATE INDEX "deals_price_desc_index" ON "products" USING btree ("current_price" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id") WHERE "products"."is_available" and "products"."discount_pct" >= 1;--> statement-breakpoint
CREATE INDEX "imports_store_index" ON "imports" USING btree ("store_id","id");