/** For each cause of a failure: what happened, and what to do. */
export const failures = {
  token: {
    title: 'Token rejected',
    incomplete:
      'A whole v2 token reads nbt_<key>.<secret>. NetBox shows it only once, when it is made. A v1 token does not work.',
    invalid:
      'NetBox does not know this token. Copy all of it, nbt_<key>.<secret>, or make a new one.',
    expired: 'This token has expired. Make a new one in NetBox.',
    disabled: 'This token is disabled. Enable it in NetBox, or make a new one.',
    address:
      'This token is not allowed from this address. Join the right network or VPN, or change its allowed IPs.',
    inactive: 'This token’s user is inactive. Ask your NetBox administrator.',
    unseen:
      'NetBox saw no token. A proxy has to pass the Authorization header on, and NetBox has to be 4.6.0 or later.',
  },
  version: {
    title: 'Unsupported NetBox version {{version}}; needs 4.6.0+ in 4.x',
    advice: 'Use a server that runs NetBox 4.6.0 or a later 4.x release.',
  },
  certificate: {
    title: 'Server certificate not trusted',
    advice: 'Install your company’s CA on this phone, and check the certificate’s name and dates.',
  },
  plainHttp: {
    title: 'HTTPS required',
    advice: 'That port answers in plain HTTP. Use the server’s HTTPS port, which is usually 443.',
  },
  offline: {
    title: 'You are offline',
    advice: 'Connect this phone to a network, then try again.',
  },
  unreachable: {
    title: 'No answer from the server',
    advice:
      'Does it need a VPN? Check the address, that this phone trusts the server’s certificate, and that the app may use the local network.',
  },
  timeout: {
    title: 'The server took too long',
    advice: 'Nothing came within 15 seconds. Check the signal or the VPN, then try again.',
  },
  cutOff: {
    title: 'The answer was cut off',
    advice: 'The connection dropped part of the way through. Try again.',
  },
  redirect: {
    title: 'The server redirects to {{to}}',
    advice: 'Use NetBox’s own address. A sign-in proxy has to let /api/ and /media/ through.',
  },
  notApi: {
    title: "This is not NetBox's API",
    advice:
      'A sign-in page or a Wi-Fi portal may be in the way. Check the network and the address.',
  },
  notImage: {
    title: 'The server sent no image',
    advice: 'The file may be gone, or your token may not read it.',
  },
  server: {
    title: 'The server answered with error {{status}}',
    advice: 'NetBox, or a proxy in front of it, could not serve this. Try again in a moment.',
    wrongHost: 'NetBox may not answer to this address. Use a host name from its ALLOWED_HOSTS.',
  },
  refused: {
    title: 'NetBox refused the request',
    advice: 'A record that it refers to may have been deleted. Go back and refresh.',
  },
  forbidden: {
    title: 'Your token cannot read this type',
    advice: 'Ask your NetBox administrator for permission to view it.',
  },
  gone: {
    title: 'Record no longer exists',
    advice: 'It was deleted, or your token may no longer see it.',
  },
  tooLarge: {
    title: 'The answer is larger than {{megabytes}} MB',
    advice: 'That is too much for a phone. Open it in NetBox instead.',
  },
  tooLong: {
    title: 'That text is too long',
    advice: 'Search for at most {{characters}} characters.',
  },
  cancelled: {
    title: 'The request was stopped',
    advice: 'Try again.',
  },
  notStored: 'This phone has no saved copy of this.',
} as const;
