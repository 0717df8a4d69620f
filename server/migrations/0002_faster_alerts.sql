ALTER TABLE "alerts" DROP CONSTRAINT "alerts_product_id_products_id_fk";

-- Free space in each page lets an import update a watch without adding index entries.
ALTER TABLE "watches" SET (fillfactor = 90);
