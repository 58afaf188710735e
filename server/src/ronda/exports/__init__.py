"""Exports of visits and follow-ups to Excel."""
