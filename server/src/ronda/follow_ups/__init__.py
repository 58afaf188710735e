"""Follow-ups opened by bad results."""
