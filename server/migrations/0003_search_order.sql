ALTER TABLE "search_documents" ADD COLUMN "is_one_word" boolean GENERATED ALWAYS AS (word_count = 1) STORED;--> statement-breakpoint
ALTER TABLE "search_documents" ADD COLUMN "price_digit_count" smallint GENERATED ALWAYS AS (length(current_price::text)) STORED;--> statement-breakpoint
CREATE INDEX "search_category_index" ON "search_documents" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "search_relevance_index" ON "search_documents" USING btree ("is_one_word" DESC NULLS FIRST,"in_stock" DESC NULLS FIRST,"price_digit_count" DESC NULLS FIRST,"word_count","discount_pct" DESC NULLS FIRST,"id");--> statement-breakpoint
CREATE INDEX "search_newest_index" ON "search_documents" USING btree ("newest_on" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id");--> statement-breakpoint
CREATE INDEX "search_discount_index" ON "search_documents" USING btree ("discount_pct" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id");--> statement-breakpoint
CREATE INDEX "search_price_asc_index" ON "search_documents" USING btree ("current_price","updated_at" DESC NULLS FIRST,"id");--> statement-breakpoint
CREATE INDEX "search_price_desc_index" ON "search_documents" USING btree ("current_price" DESC NULLS FIRST,"updated_at" DESC NULLS FIRST,"id");--> statement-breakpoint
-- Starting workers for a parallel scan takes longer than a search should.
ALTER TABLE "search_documents" SET (parallel_workers = 0);--> statement-breakpoint
ALTER TABLE "search_documents" RESET (fillfactor);
