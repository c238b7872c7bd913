const LEVELS_SECTION = `
<% if (it.levels.length > 0) { %>
<section>
  <h2><%= texts.levels.title %></h2>
  <p class="secondary"><%= texts.levels.description %></p>
  <ol class="card rows">
    <% for (const level of it.levels) { %>
    <li class="level">
      <h3><%= texts.levels.level %> <%= level.level %></h3>
      <strong><%= level.bonus %></strong>
      <p class="secondary"><%= level.targets %></p>
    </li>
    <% } %>
  </ol>
</section>
<% } %>`

const EVENTS_SECTION = `
<% if (it.events.length > 0) { %>
<section>
  <h2><%= texts.events.title %></h2>
  <% for (const event of it.events) { %>
  <article class="card event">
    <h3><%= event.name %></h3>
    <p class="secondary"><%= texts.events.metrics[event.metric] %> · <%= texts.events.until %> <%= event.endDate %></p>
    <ol class="prizes">
      <% for (const { rank, prize } of event.prizes) { %><li value="<%= rank %>"><%= prize %></li><% } %>
    </ol>
  </article>
  <% } %>
</section>
<% } %>`

const STEPS_SECTION = `
<section>
  <h2><%= texts.steps.title %></h2>
  <ol class="card rows steps">
    <% for (const step of texts.steps.items) { %>
    <li><h3><%= step.title %></h3><p class="secondary"><%= step.description %></p></li>
    <% } %>
  </ol>
</section>`

const APPLICATION_SECTION = `
<section id="apply">
  <h2><%= texts.join %></h2>
  <% if (it.form.isSent) { %>
  <div class="card sent" role="status">
    <h3><%= texts.form.sentTitle %></h3>
    <p><%= texts.form.getSentMessage(it.name) %></p>
  </div>
  <% } else { %>
  <form class="card" method="post" action="<%= it.formPath %>#apply">
    <% if (it.form.retryAfterMinutes) { %>
    <p class="alert" role="alert"><%= texts.form.getLimitMessage(it.form.retryAfterMinutes) %></p>
    <% } %>
    <% for (const field of it.fields) { %>
    <div class="field">
      <label class="overline" for="<%= field.name %>"><%= texts.form.labels[field.name] %></label>
      <% const isMultiline = field.name === 'message' %>
      <<%= isMultiline ? 'textarea' : 'input' %> id="<%= field.name %>" name="<%= field.name %>" maxlength="<%= field.maxLength %>" <%~ field.attributes %>
        <% if (field.isInvalid) { %> aria-invalid="true" aria-describedby="<%= field.name %>-error"<% } %>
        <% if (isMultiline) { %>><%= field.value %></textarea><% } else { %> value="<%= field.value %>"><% } %>
      <% if (field.isInvalid) { %><p class="error" id="<%= field.name %>-error"><%= texts.form.errors[field.name] %></p><% } %>
    </div>
    <% } %>
    <% if (it.referralCode) { %>
    <p class="referral overline"><%= texts.form.referralCode %> <span><%= it.referralCode %></span></p>
    <% } %>
    <button class="button"><%= texts.form.submit %></button>
    <small class="secondary"><%= texts.form.getPrivacyNote(it.name) %></small>
  </form>
  <% } %>
</section>`

export const AGENCY_TEMPLATE = `
<% const { texts } = it %>
<nav>
  <span class="overline"><%= texts.kind %></span>
  <a href="<%= it.otherLanguagePath %>" lang="<%= texts.otherLanguage.code %>"><%= texts.otherLanguage.label %></a>
</nav>
<header class="masthead">
  <div class="hero">
    <h1<% if (it.isLongName) { %> class="long-name"<% } %>><%= it.name %></h1>
    <p class="introduction"><%= it.introduction %></p>
    <% if (!it.form.isSent) { %><a class="button" href="#apply"><%= texts.join %></a><% } %>
  </div>
  <svg class="emblem" aria-hidden="true" viewBox="0 0 200 200">
    <path class="outer-frames" d="M100 1 199 100 100 199 1 100ZM100 21 179 100 100 179 21 100Z"/>
    <path d="M100 46 154 100 100 154 46 100Z"/>
    <circle cx="100" cy="100" r="17"/>
  </svg>
</header>
<div class="columns">
  <div class="sections">${LEVELS_SECTION}${EVENTS_SECTION}${STEPS_SECTION}</div>
  ${APPLICATION_SECTION}
</div>`
