// A module for createChildRunner whose process exits before it is ready.
process.exit(1);
