"""Forms, their versions, their rules and the templates."""
