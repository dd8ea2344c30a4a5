<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{% block title %}{% endblock %} · {{ admin.title }}</title>
    <link rel="icon" href="{{ urls.BASE_PATH }}/static/favicon.png" />
    <link rel="stylesheet" href="{{ urls.BASE_PATH }}/statics/vendor/tabler/tabler.min.css" />
    <link rel="stylesheet" href="{{ urls.BASE_PATH }}/statics/vendor/tabler-icons/css/tabler-icons.min.css" />
    <link rel="stylesheet" href="{{ urls.BASE_PATH }}/static/theme.css" />
    <link rel="stylesheet" href="{{ urls.BASE_PATH }}/static/layout.css" />
    <script src="{{ urls.BASE_PATH }}/static/uploads.js" defer></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
