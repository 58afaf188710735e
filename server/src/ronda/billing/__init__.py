"""Entitlements, trials and orders."""
