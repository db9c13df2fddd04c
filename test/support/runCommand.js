/** Runs a command-line `main`, which resolves to whether it succeeded, and exits the process. */
export function runCommand(main) {
  main().then(
    (isSuccessful) => process.exit(isSuccessful ? 0 : 1),
    (error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
