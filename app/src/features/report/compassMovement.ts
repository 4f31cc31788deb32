import { lightColors as ink } from '../../ui/tokens';
import { describeTrail, type Trail, trailsOf } from '../compass/history/movement';
import { drawTrail, TRAIL_KEY } from '../compass/history/trailGeometry';
import type { CompassWeek } from '../compass/snapshotStorage';
import { type Html, html } from './html';

const WIDTH = 320;
const LANE = 9;

function trailPicture(trail: Trail): Html {
  const { height, lanes, line, earlierDots, lastDot } = drawTrail(trail, WIDTH, LANE);
  return html`<svg viewBox="0 0 ${WIDTH} ${height}">
    <rect width="${WIDTH}" height="${LANE}" rx="${LANE / 2}" fill="${ink.tint}" />
    <path d="${lanes}" stroke="${ink.hairline}" />
    <g stroke="${ink.primary}" stroke-width="1.25" stroke-linejoin="round" fill="white">
      <path d="${line}" fill="none" />
      ${earlierDots.map(({ cx, cy }) => html`<circle cx="${cx}" cy="${cy}" r="2.5" />`)}
      <circle cx="${lastDot?.cx}" cy="${lastDot?.cy}" r="3.5" fill="${ink.primary}" />
    </g>
  </svg>`;
}

/** How each value moved, in words and a picture. Takes what `listWeeksBetween` gives. */
export function compassMovement(weeks: CompassWeek[]): Html {
  const hasMovement = weeks.length > 1;
  const rows = trailsOf(weeks).map(
    (trail) =>
      html`<div class="trail">
        <div>
          <h3>${trail.label}</h3>
          <p class="quiet">${describeTrail(trail)}</p>
        </div>
        ${hasMovement && html`<div>${trailPicture(trail)}</div>`}
      </div>`,
  );
  return html`${rows} ${hasMovement && html`<p class="quiet">${TRAIL_KEY}</p>`}`;
}
