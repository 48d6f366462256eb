import type { HostInstance, ScrollView } from 'react-native';

/** Scrolls as little as shows the whole view with a margin, or its top where it is taller than the page. */
export function scrollIntoView(view: HostInstance, scroller: ScrollView, margin: number): void {
  const page = scroller.getNativeScrollRef();
  page?.measureInWindow((_x, pageTop, _width, pageHeight) => {
    view.measureInWindow((_x, top, _width, height) => {
      const hiddenBelow = Math.max(0, top + height + margin - pageTop - pageHeight);
      const shift = Math.min(top - margin - pageTop, hiddenBelow);
      if (shift !== 0) scroller.scrollTo({ y: Math.max(0, page.scrollTop + shift), animated: false });
    });
  });
}
