"""The mail outbox, its one layout and its delivery by SMTP."""
