{% macro pin(name, position) %}
<g class="pin {{ name }}" transform="translate({{ position | join(' ') }})">
  <path d="M0 0C-5-7-13-13-13-22a13 13 0 0 1 26 0C13-13 5-7 0 0Z"/>
  <circle cy="-22" r="4.5"/>
</g>
{% endmacro %}
{% set map = trip.map %}
<div class="map">
  <svg width="{{ map.size[0] }}" height="{{ map.size[1] }}" role="img" aria-label="{{ texts.mapLabel }}">
    <g id="tiles" data-live>
      {% for tile in map.tiles %}
      <image href="{{ tile.url }}" x="{{ tile.position[0] }}" y="{{ tile.position[1] }}" width="{{ map.tile_size }}" height="{{ map.tile_size }}"/>
      {% endfor %}
    </g>
    <g id="route" data-live>
      {% set points = map.route | map("join", ",") | join(" ") %}
      <polyline class="casing" points="{{ points }}"/>
      <polyline points="{{ points }}"/>
      {{ pin("pickup", map.pickup) }}
      {{ pin("dropoff", map.dropoff) }}
    </g>
    <g id="driver" data-live transform="translate({{ (map.driver or map.pickup) | join(' ') }})">
      {% if map.driver %}
      <g class="vehicle{{ ' stale' if trip.last_seen_at }}">
        <circle class="halo" r="29"/>
        <circle r="20"/>
        <image href="{{ static_path }}/{{ trip.vehicle }}.webp" x="-14" y="-16" width="28" height="28"/>
      </g>
      {% endif %}
    </g>
  </svg>
  <small>© OpenStreetMap contributors</small>
</div>
