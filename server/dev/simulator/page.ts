import { Eta } from 'eta'
import type { Panel, ReceivedWebhook } from './panel.js'

const eta = new Eta()

const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title><%= it.title %></title>
<style>
  body { margin: 0 auto; max-width: 60rem; padding: 1rem; background: #f3efe4; color: #1c1713; font: 15px/1.5 system-ui }
  form, pre, [role=status] { margin: .5rem 0; padding: .75rem; border: 1px solid #ddd5c2; border-radius: 4px; background: #fbf8f1 }
  form { display: flex; flex-wrap: wrap; gap: .75rem; align-items: end }
  label { display: grid; font-size: 13px }
  input, select, button { min-height: 2.5rem; padding: 0 .75rem; border: 1px solid #8a8070; border-radius: 4px; font: inherit }
  button { background: #1c1713; color: #f3efe4; cursor: pointer }
  pre { overflow: auto }
  [role=status] { position: sticky; top: 0; background: #f5e7c4 }
</style>
<h1><%= it.title %></h1>
<%~ it.content %>`

const PANELS_TEMPLATE = `
<% if (it.message) { %><p role="status"><%= it.message %></p><% } %>
<% for (const panel of it.panels) { %>
  <h2><%= panel.title %></h2>
  <% for (const action of panel.actions) { %>
    <form method="post" action="/actions/<%= action.id %>">
      <% for (const field of action.fields ?? []) { %>
        <label><%= field.label %>
          <% if (field.options) { %>
            <select name="<%= field.name %>"><% for (const option of field.options) { %><option><%= option %><% } %></select>
          <% } else { %>
            <input name="<%= field.name %>" value="<%= field.defaultValue ?? '' %>">
          <% } %>
        </label>
      <% } %>
      <button><%= action.label %></button>
    </form>
  <% } %>
<% } %>
<h2>Latest webhooks</h2>
<pre><%= it.webhookLines.join('\\n') || 'None yet.' %></pre>`

/** Renders the Eta `template` with `data` inside the simulator's layout. */
export function renderPage(title: string, template: string, data: object): string {
  return eta.renderString(LAYOUT_TEMPLATE, { title, content: eta.renderString(template, data) })
}

export function renderPanelsPage(
  panels: Panel[],
  webhooks: ReceivedWebhook[],
  message: unknown,
): string {
  const webhookLines = webhooks
    .slice(-20)
    .reverse()
    .map(({ type, data }) => `${type} ${JSON.stringify(data)}`)
  return renderPage('Platform simulator', PANELS_TEMPLATE, { panels, webhookLines, message })
}
