// Fetches this page again at an interval, and copies the elements marked data-live that changed.
const REFRESH_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 10000;
const ENDED_STATUSES = [404, 410];

const updateElement = (element, latestPage) => {
  const latest = latestPage.getElementById(element.id);
  if (element.innerHTML !== latest.innerHTML) element.replaceChildren(...latest.childNodes);
  if (latest.hasAttribute("transform")) element.setAttribute("transform", latest.getAttribute("transform"));
};

/** Resolves to false once the link has ended. */
const refreshPage = async () => {
  const response = await fetch(location.href, { signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS) });
  const hasEnded = ENDED_STATUSES.includes(response.status);
  if (!response.ok && !hasEnded) throw new Error(`The refresh failed with status=${response.status}`);

  const latestPage = new DOMParser().parseFromString(await response.text(), "text/html");
  if (hasEnded) document.body.replaceWith(latestPage.body);
  else document.querySelectorAll("[data-live]").forEach((element) => updateElement(element, latestPage));
  return !hasEnded;
};

const setOffline = (isOffline) => {
  document.getElementById("offline").hidden = !isOffline;
  document.getElementById("badge").hidden = isOffline;
};

const pollPage = async () => {
  try {
    if (!document.hidden && !(await refreshPage())) return;
    setOffline(false);
  } catch {
    setOffline(true);
  }
  setTimeout(pollPage, REFRESH_INTERVAL_MS);
};

setTimeout(pollPage, REFRESH_INTERVAL_MS);
