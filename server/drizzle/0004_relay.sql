CREATE TABLE "socket_io_attachments" (
	"id" bigint PRIMARY KEY DEFAULT nextval('row_order') NOT NULL,
	"payload" "bytea",
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
