"""The Ronda server."""
