"""Helpers that tests of every domain share."""
