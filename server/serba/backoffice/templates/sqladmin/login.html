{% extends "base.html" %}
{% from "macros.html" import render_csrf_field, render_icon, render_wordmark %}
{% block title %}Sign in{% endblock %}
{% block body %}
<main class="standalone">
  <form class="card card-body" method="post">
    {{ render_csrf_field(request) }} {{ render_wordmark() }}
    <h1>Sign in to the back office</h1>
    {% if error %}<div class="notice tone-error" role="alert">{{ render_icon("alert-circle") }} {{ error }}</div>{% endif %}
    <div>
      <label class="form-label" for="email">Email</label>
      <input class="form-control" id="email" name="email" type="email" value="{{ email }}" autocomplete="username" required autofocus />
    </div>
    <div>
      <label class="form-label" for="password">Password</label>
      <input class="form-control" id="password" name="password" type="password" autocomplete="current-password" required />
    </div>
    <button class="btn btn-primary">Sign in</button>
    <p class="form-hint m-0">Forgot your password? Ask the server's administrator to reset it.</p>
  </form>
</main>
{% endblock %}
