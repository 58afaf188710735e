"""Visits and their revisions."""
