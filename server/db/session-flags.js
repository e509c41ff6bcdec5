const SETTINGS = [
  // Compiling a plan costs more than it saves on queries this short.
  'jit=off',
  // The code counts on these, whatever the server's own defaults are.
  'search_path=public',
  'datestyle=ISO',
  'timezone=UTC',
];

export const SESSION_FLAGS = SETTINGS.flatMap((setting) => ['-c', setting]);
