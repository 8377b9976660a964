import { startTransition, Suspense, use, useLayoutEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { BlankDashboard, BlankNavigators } from './blankScenes';
// On the web a module runs at its first use, unless it is imported like this.
import '../shared/cache/keepCache';
import './navigation/AppNavigator';

const NEVER = new Promise(() => {});

const scenesLeft = [BlankNavigators, BlankDashboard];

// What is drawn before this is never committed, and so runs no effects.
const HoldBack = () => use(NEVER);

function Finish({ onDrawn }) {
  useLayoutEffect(onDrawn, [onDrawn]);
  return null;
}

/** Gives a function that abandons the drawing. */
function drawOffThePage(Scene, { atOnce, onDrawn }) {
  const root = createRoot(document.createElement('div'));
  // A root cannot be unmounted while React is at work.
  const clear = () => queueMicrotask(() => root.unmount());
  function finish() {
    clear();
    onDrawn();
  }
  const draw = () =>
    root.render(
      <Suspense fallback={<Finish onDrawn={finish} />}>
        <Scene />
        <HoldBack />
      </Suspense>,
    );
  if (atOnce) draw();
  else startTransition(draw);
  return clear;
}

/**
 * A first screen costs a browser far more than a second: its modules run and its styles are
 * compiled. Drawing a blank one while the person unlocks pays that early. It yields to typing unless
 * `atOnce`, and always between scenes, so that a quick unlock waits for one at most. Gives a function
 * that ends it.
 */
export function rehearse({ atOnce }) {
  let abandon;
  function drawNext() {
    if (scenesLeft.length === 0) return;
    abandon = drawOffThePage(scenesLeft[0], { atOnce, onDrawn });
  }
  function onDrawn() {
    scenesLeft.shift();
    // With no delay, the timer would run ahead of others that fell due meanwhile.
    const timer = setTimeout(drawNext, 1);
    abandon = () => clearTimeout(timer);
  }
  drawNext();
  return () => abandon?.();
}
