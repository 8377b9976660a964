import { Argument, Option } from 'commander';
import { addCommand, parseOrigin, withPlatform } from '../cli/command.js';

const action = (name) =>
  withPlatform(async (...given) => (await import(`./commands/${name}.js`))[name](...given));

const actionArgument = (choices) => new Argument('[action]').choices(choices).default(choices[0]);
const roleOption = (choices) => new Option('--role <role>', 'what they may do').choices(choices);
const tenantOption = () => new Option('--tenant <ref>', 'whose meters and bills a tenant sees');

export function addAccountCommands(program) {
  addCommand(program, 'invite <email>', 'make an account if it is new, and a link that signs it in')
    .requiredOption('--name <name>', "the person's name")
    .addOption(roleOption(['operator', 'tenant']).makeOptionMandatory())
    .addOption(tenantOption())
    .option('--public-url <url>', "the link's address (default: the server's own)", parseOrigin)
    .option('--no-mail', 'print the link without mailing it')
    .action(action('invite'));

  addCommand(program, 'key', "make, list or revoke the keys that send a site's readings")
    .addArgument(actionArgument(['create', 'list', 'revoke']))
    .argument('[id]', 'the key to revoke')
    .option('--site <ref>', 'the site')
    .option('--name <name>', 'a reminder of where the key is used')
    .action(action('key'));

  addCommand(program, 'user', 'list accounts, disable one, change its role or reset its sign-in')
    .addArgument(actionArgument(['list', 'disable', 'enable', 'role', 'reset']))
    .argument('[email]', 'the account to change')
    .addOption(roleOption(['operator', 'tenant', 'none']))
    .addOption(tenantOption())
    .action(action('user'));
}
