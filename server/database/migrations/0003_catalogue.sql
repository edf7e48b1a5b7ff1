CREATE SEQUENCE "public"."catalogue_revisions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "catalogue_edition" (
	"launched_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"digest" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_items" (
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"card" json NOT NULL,
	"body" json NOT NULL,
	"digest" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"state" text NOT NULL,
	"revision" bigint,
	CONSTRAINT "catalogue_items_pkey" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE INDEX "catalogue_items_revision" ON "catalogue_items" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "catalogue_items_due" ON "catalogue_items" USING btree ("state","published_at");