"""Imports of users, customers and past visits from .csv and .xlsx files."""
