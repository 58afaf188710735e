"""Photo, PDF and logo files."""
