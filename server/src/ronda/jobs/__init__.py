"""Files that the worker generates on request: reports and exports."""
