// The server's schema enforces the same limits.
export const MAX_STEP_COUNT = 100;
export const MAX_FIELD_COUNT = 1000;
export const MAX_OPTION_COUNT = 200;
export const MAX_OPERAND_COUNT = 20;
export const MAX_REQUIRED_INSTANCE_COUNT = 100;
export const MAX_LABEL_LENGTH = 500;
export const MAX_HELP_LENGTH = 10_000;
