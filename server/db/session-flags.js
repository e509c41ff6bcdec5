const SETTINGS = [
  // Compiling a plan costs more than it saves on queries this short.
  'jit=off',
  // A list of 10,000 is put together in memory, where the default would write it to disk first.
  'work_mem=16MB',
  // The code counts on these, whatever the server's own defaults are.
  'search_path=public',
  'datestyle=ISO',
  'timezone=UTC',
];

export const SESSION_FLAGS = SETTINGS.flatMap((setting) => ['-c', setting]);
