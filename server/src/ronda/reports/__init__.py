"""PDF reports and their delivery to customers."""
