"""The reader of .csv and .xlsx files that every import shares."""
