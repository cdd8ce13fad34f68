/** Emulates the system text size setting, which react-native-web lacks. Icons do not scale. */
export const scaleText = (page, factor) =>
  page
    .locator('#phone [dir="auto"]:not([style*="Icons"]), #phone input')
    .evaluateAll((elements, scale) => {
      for (const element of elements) {
        element.dataset.baseFontSize ??=
          window.getComputedStyle(element).fontSize;
        element.style.fontSize = `calc(${element.dataset.baseFontSize} * ${scale})`;
      }
    }, factor);

/** Returns the visible texts that overflow their element or the viewport's width. */
export const findClippedTexts = page =>
  page
    .locator('#phone [dir="auto"]')
    .filter({visible: true})
    .evaluateAll(elements =>
      elements
        .filter(element => {
          const {left, right} = element.getBoundingClientRect();
          const overflowsElement =
            element.scrollWidth > element.clientWidth + 1;
          return overflowsElement || left < 0 || right > window.innerWidth;
        })
        .map(element => element.textContent),
    );
