const fs = require('node:fs');
const path = require('node:path');

const examples = fs
  .readdirSync(__dirname)
  .filter((name) => name.endsWith('.jsonl'))
  .flatMap((name) => fs.readFileSync(path.join(__dirname, name), 'utf8').trim().split('\n'))
  .map((line) => JSON.parse(line));

const answeredFor = (toolId) => examples.filter(({ tool, error }) => tool === toolId && !error);

/** The example with the most inputs. */
const fullestFor = (toolId) =>
  answeredFor(toolId).reduce((best, each) =>
    JSON.stringify(each.inputs).length > JSON.stringify(best.inputs).length ? each : best,
  );

module.exports = { answeredFor, examples, fullestFor };
