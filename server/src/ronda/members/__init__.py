"""Memberships, invitations and join requests."""
