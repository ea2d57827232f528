// The tool list as plain HTML, painted before the app's script has run.
// Its measures repeat ToolList's, and __tests__/e2e/earlyList.spec.js fails if the two drift apart.
const { EDITIONS } = require('../../utils/code/editions/years');
const { PALETTES } = require('../../components/ui/palettes');
const { asideOf, searchCatalog } = require('../../utils/tools/catalog');

const escape = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
const color = (name) => `light-dark(${PALETTES.light[name]}, ${PALETTES.dark[name]})`;

const CSS = `
#early-list { position: fixed; inset: 0; z-index: 1; display: flex; flex-direction: column;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left);
  font: 0.9375rem -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
  color: ${color('ink')}; background: ${color('ground')} }
@media (min-width: 768px) { #early-list { width: 32%; min-width: 320px; border-right: 1px solid ${color('line')} } }
#early-list, #early-list * { box-sizing: border-box }
#early-list :is(button, input, h1, h2) { margin: 0; font: inherit; color: inherit }
#early-list button { display: flex; align-items: center; border: 0; background: none; text-align: left; cursor: pointer }
#early-list :is(button:active, .tapped) { opacity: 0.55 }
#early-list b { font-size: 1rem; font-weight: 600 }
#early-list :is(small, h2) { display: block; font-size: 0.8125rem; color: ${color('muted')} }
#early-list header { display: flex; align-items: center; min-height: 60px; padding: 4px 16px }
#early-list h1 { flex: 1; font-size: 1.1875rem; font-weight: 700 }
#early-list :is(header button, input) { min-height: 48px; border: 1px solid ${color('border')}; background: ${color('surface')} }
#early-list header button { padding: 0 12px; border-radius: 24px }
#early-list header button::after { content: ''; margin-left: 8px; border: 5px solid transparent; border-top: 6px solid; border-bottom: 0 }
#early-list main { flex: 1; overflow-y: auto; padding: 4px 16px 16px }
#early-list input { display: block; width: 100%; padding: 6px 14px; border-radius: 10px; font-size: 1.125rem }
#early-list ::placeholder { color: ${color('muted')} }
#early-list h2 { margin: 12px 0 8px; font-weight: 700; text-transform: uppercase }
#early-list section { overflow: hidden; border: 1px solid ${color('line')}; border-radius: 12px; background: ${color('surface')} }
#early-list section button { flex-wrap: wrap; align-content: center; gap: 0 8px; width: 100%; min-height: 58px; margin-top: -1px; padding: 8px 14px; border-top: 1px solid ${color('line')} }
#early-list span { flex: 1 1 8rem }
#early-list nav { display: flex; background: ${color('surface')} }
#early-list nav button { flex-grow: 1; justify-content: center; min-width: 48px; min-height: 52px; padding: 0 2px; font-weight: 600;
  border-top: 3px solid ${color('line')}; color: ${color('muted')} }
#early-list nav :first-child { border-color: ${color('accent')}; color: ${color('accent')} }`;

function row(def) {
  const aside = asideOf(def) && `<small>${asideOf(def)}</small>`;
  return `<button><span><b>${escape(def.title)}</b><small>${escape(def.subtitle)}</small></span>${aside}</button>`;
}

const group = ({ group: title, tools }) =>
  `<h2>${escape(title)}</h2><section>${tools.map(row).join('')}</section>`;

const markup = `<style>${CSS}</style><div id="early-list">
<header><h1>Tools</h1><button><b>NEC ${EDITIONS[0]}</b></button></header>
<main><input aria-label="Search tools" placeholder="Search tools" autocapitalize="none" autocomplete="off">${searchCatalog('').map(group).join('')}</main>
<nav><button>Tools</button><button>Projects</button><button>Settings</button></nav></div>`;

module.exports = { markup };
