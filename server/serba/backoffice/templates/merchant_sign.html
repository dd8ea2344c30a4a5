{% extends "base.html" %}
{% from "macros.html" import render_wordmark %}
{% block title %}{{ merchant.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ urls.BASE_PATH }}/static/sign.css" />{% endblock %}
{% block body %}
<p class="sign-hint text-secondary">Print this page from the browser's menu. It fits A5 or A4 paper.</p>
<article class="sign" lang="id">
  {{ render_wordmark() }}
  <h1>{{ merchant.name }}</h1>
  <p>NMID {{ merchant.nmid }}</p>
  <img src="{{ image_url }}" alt="Kode QR {{ merchant.name }}" />
  <h2>Pindai untuk membayar</h2>
  <p>Buka Serba, pilih Bayar QR, lalu periksa nama toko.</p>
</article>
{% endblock %}
