import { postJson } from "./api.js";

const RESEND_DELAY_MS = 30_000;

const { redirectUri, codeChallenge, state, loginHint, codeLength, messages } = JSON.parse(
  document.body.dataset.settings,
);
const locale = document.documentElement.lang;

const emailStep = document.getElementById("email-step");
const emailInput = document.getElementById("email");
const emailSubmitButton = document.getElementById("email-submit");
const codeStep = document.getElementById("code-step");
const codeInput = document.getElementById("code");
const codeSubmitButton = document.getElementById("code-submit");
const resendButton = document.getElementById("resend");
const resendStatus = document.getElementById("resend-status");
const successStep = document.getElementById("success-step");

let isRequestPending = false;
let countdownTimer;

function showStep(visibleStep, focusedElement) {
  for (const step of [emailStep, codeStep, successStep]) {
    step.hidden = step !== visibleStep;
  }
  focusedElement.focus();
}

function showCodeStep(deliveryStatus) {
  document.getElementById("delivery-status").textContent = deliveryStatus;
  document.getElementById("recipient").textContent = emailInput.value;
  showStep(codeStep, codeInput);
}

function setFieldError(input, message) {
  document.getElementById(`${input.id}-error`).textContent = message;
  input.setAttribute("aria-invalid", String(message !== ""));
}

function clearMessages() {
  setFieldError(emailInput, "");
  setFieldError(codeInput, "");
  resendStatus.textContent = "";
}

function describeProblem(problem, messagesByCode) {
  if (problem.code === "rate_limited") {
    const minuteCount = Math.ceil(problem.retryAfterSeconds / 60);
    const formatter = new Intl.RelativeTimeFormat(locale);
    const time =
      minuteCount > 60
        ? formatter.format(Math.ceil(minuteCount / 60), "hour")
        : formatter.format(minuteCount, "minute");
    return messages.rateLimited.replace("{time}", time);
  }
  if (problem.code === "offline") {
    return messages.offline;
  }
  return messagesByCode[problem.code] ?? messages.unexpected;
}

// Reads the clock on each tick, because timers pause while the visitor is in their mail app.
function runResendCountdown(endTime) {
  const secondCount = Math.ceil((endTime - Date.now()) / 1000);
  const isRunning = secondCount > 0;
  resendButton.disabled = isRunning;
  document.getElementById("resend-countdown").textContent = isRunning
    ? `(0:${String(secondCount).padStart(2, "0")})`
    : "";
  clearTimeout(countdownTimer);
  if (isRunning) {
    countdownTimer = setTimeout(() => runResendCountdown(endTime), 1000);
  }
}

async function submitRequest(button, path, body) {
  clearMessages();
  isRequestPending = true;
  button.setAttribute("aria-busy", "true");
  const result = await postJson(path, body);
  button.removeAttribute("aria-busy");
  isRequestPending = false;
  return result;
}

/** Resolves to an error message, or to undefined once the code has been mailed. */
async function requestCode(button) {
  const email = emailInput.value;
  codeInput.disabled = true;
  const { problem } = await submitRequest(button, "/auth/code", { email, locale });
  codeInput.disabled = false;
  if (problem) {
    return describeProblem(problem, {
      invalid_request: messages.invalidEmail,
      service_unavailable: messages.mailUnavailable,
    });
  }
  history.replaceState({ email }, "");
  codeInput.value = "";
  showCodeStep(messages.sent);
  runResendCountdown(Date.now() + RESEND_DELAY_MS);
  return undefined;
}

async function submitEmail(button) {
  const errorMessage = await requestCode(button);
  if (errorMessage) {
    showStep(emailStep, emailInput);
    setFieldError(emailInput, errorMessage);
  }
}

async function resendCode() {
  const errorMessage = await requestCode(resendButton);
  if (errorMessage) {
    setFieldError(codeInput, errorMessage);
  } else {
    resendStatus.textContent = messages.resent;
  }
}

async function submitCode() {
  const code = codeInput.value;
  if (code.length < codeLength) {
    setFieldError(codeInput, messages.incompleteCode);
    codeInput.focus();
    return;
  }
  const body = { email: emailInput.value, code, redirectUri, codeChallenge, state };
  const { data, problem } = await submitRequest(codeSubmitButton, "/auth/verify", body);
  if (problem) {
    const errorMessage = describeProblem(problem, {
      sign_in_code_incorrect: messages.incorrectCode,
      sign_in_code_expired: messages.expiredCode,
    });
    setFieldError(codeInput, errorMessage);
    codeInput.focus();
    codeInput.select();
    return;
  }
  // Chrome on Android may refuse to open an app from a script, so the page also offers a link.
  const appLink = document.getElementById("app-link");
  appLink.href = data.redirectUrl;
  showStep(successStep, appLink);
  location.replace(data.redirectUrl);
}

function changeEmail() {
  history.replaceState(null, "");
  showStep(emailStep, emailInput);
}

/** Ignores the event while a request is pending. */
function addActionListener(element, eventType, action) {
  element.addEventListener(eventType, event => {
    event.preventDefault();
    if (!isRequestPending) {
      action();
    }
  });
}

addActionListener(emailStep, "submit", () => submitEmail(emailSubmitButton));
addActionListener(codeStep, "submit", submitCode);
addActionListener(resendButton, "click", resendCode);
addActionListener(document.getElementById("change-email"), "click", changeEmail);
emailInput.addEventListener("input", clearMessages);
codeInput.addEventListener("input", () => {
  const digits = codeInput.value.replace(/\D/g, "");
  codeInput.value = digits.slice(0, codeLength);
  clearMessages();
  if (digits.length === codeLength) {
    codeStep.requestSubmit();
  }
});

// A phone may reload the page while its owner reads the mail. A second code would replace theirs.
if (history.state?.email) {
  emailInput.value = history.state.email;
  showCodeStep(messages.sent);
} else if (loginHint) {
  emailInput.value = loginHint;
  showCodeStep(messages.sending);
  submitEmail(codeSubmitButton);
} else {
  showStep(emailStep, emailInput);
}
