"""The push, pull and event stream endpoints."""
