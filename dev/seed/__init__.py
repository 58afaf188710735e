"""Sample data for development, written through the server's own services."""
