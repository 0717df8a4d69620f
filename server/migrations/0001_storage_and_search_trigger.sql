-- Free space in each page lets an import update a watch without adding index entries.
ALTER TABLE "watches" SET (fillfactor = 90);--> statement-breakpoint
-- Starting workers for a parallel scan takes longer than a search should.
ALTER TABLE "search_documents" SET (parallel_workers = 0);--> statement-breakpoint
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
