import { option } from './options.js';

const REQUIRED = {
  url: "Set FIELDJOB_URL, or give --url, to the server's address.",
  officeKey:
    'Set FIELDJOB_OFFICE_KEY, or give --office-key, to the key that "fieldjob company add" printed.',
};

/** Makes `command` a client of the office API: `run(office, ...arguments, options)` gives what to print. */
export function asOfficeCommand(command, run) {
  return command
    .addOption(option('--url <url>', "the server's address"))
    .addOption(option('--office-key <key>', "the company's office key"))
    .action(async () => {
      const options = command.opts();
      for (const [name, advice] of Object.entries(REQUIRED)) {
        if (!options[name]) throw new Error(advice);
      }
      const { createOfficeClient } =
        await import('../officeClient/officeClient.js');
      const output = await run(
        createOfficeClient(options),
        ...command.processedArgs,
        options,
      );
      if (output) console.log(output);
    });
}
