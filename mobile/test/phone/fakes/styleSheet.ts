// Metro compiles the Tailwind classes. Jest lays nothing out, so it needs none of them.
export {};
