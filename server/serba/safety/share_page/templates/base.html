<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#FFFFFF">
  <meta property="og:title" content="{{ texts.pageTitle }}">
  <title>{{ texts.pageTitle }}</title>
  <link rel="icon" href="{{ static_path }}/motorcycle.webp">
  <link rel="stylesheet" href="{{ static_path }}/page.css">
  {% block head %}{% endblock %}
</head>
<body>
  <header>
    <span class="wordmark" role="img" aria-label="Serba">serba<span>.</span></span>
    {% block badge %}{% endblock %}
  </header>
  {% block content %}{% endblock %}
</body>
</html>
