CREATE TABLE "identifications" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"request" json NOT NULL,
	"result" json NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "identifications_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "identifications" ADD CONSTRAINT "identifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;